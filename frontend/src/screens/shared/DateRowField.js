import { IconTile } from '../../components';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatters } from '../../hooks/useFormatters';
import SelectRow from './SelectRow';

/** A DateField in the shape of a row, for a RowGroup. */
export default function DateRowField({ label, value, onChange, maximumDate, error }) {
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
        leading={<IconTile icon="calendar-outline" tone="blue" />}
        label={label}
        value={formatDay(value)}
        error={error}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
