import { IconTile } from '../../components';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatters } from '../../hooks/useFormatters';
import SelectRow from './SelectRow';

/** A DateField in the shape of a row, for a RowGroup. Other props go to SelectRow. */
export default function DateRowField({ label, value, onChange, maximumDate, ...rowProps }) {
  const { formatDay } = useFormatters();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: label,
    value,
    onChange,
    maximumDate,
  });

  return (
    <>
      <SelectRow
        {...rowProps}
        leading={<IconTile icon="calendar-outline" tone="blue" />}
        label={label}
        value={formatDay(value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
