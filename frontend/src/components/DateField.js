import { useTranslation } from 'react-i18next';

import { useDateTimePicker } from '../hooks/useDateTimePicker';
import { useFormatters } from '../hooks/useFormatters';
import SelectField from './SelectField';

/**
 * Opens the system date picker. Other props go to the control.
 * @param {ElementType} [props.as] The control, which takes the props of SelectField.
 * @param {?string} props.value 'YYYY-MM-DD', like `minimumDate` and `maximumDate`.
 * @param {(date: string) => void} props.onChange
 */
export default function DateField({
  as: Select = SelectField,
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...selectProps
}) {
  const { t } = useTranslation('components');
  const { formatDay } = useFormatters();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: label,
    value,
    onChange,
    minimumDate,
    maximumDate,
  });

  return (
    <>
      <Select
        icon="calendar-outline"
        placeholder={t('chooseDate')}
        {...selectProps}
        label={label}
        value={value && formatDay(value)}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
