import { useTranslation } from 'react-i18next';

import { useDateTimePicker } from '../hooks/useDateTimePicker';
import { useFormatters } from '../hooks/useFormatters';
import SelectField from './SelectField';

/**
 * Opens the system time picker. Other props go to SelectField.
 * @param {?string} props.value 'HH:mm'.
 * @param {(time: string) => void} props.onChange
 */
export default function TimeField({ label, value, onChange, ...selectProps }) {
  const { t } = useTranslation('components');
  const { formatTime } = useFormatters();
  const { openPicker, picker } = useDateTimePicker({ mode: 'time', title: label, value, onChange });

  return (
    <>
      <SelectField
        icon="time-outline"
        placeholder={t('chooseTime')}
        {...selectProps}
        label={label}
        value={value && formatTime(value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
