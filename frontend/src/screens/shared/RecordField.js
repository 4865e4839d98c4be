import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import { useRecord } from '../../hooks/useRecord';

/**
 * An input whose `value` is the id of a record of `entity`, or null. Other props go to the control.
 * @param {ElementType} [props.as] The control, which takes the props of SelectField.
 * @param {(pickerProps: object) => ReactNode} props.renderPicker
 * @param {string} [props.deletedName] Shown when the record was deleted.
 * @param {boolean} [props.isOptional] Says so in the label, and shows a button that clears the value.
 */
export default function RecordField({
  as: Select = SelectField,
  entity,
  label,
  value,
  onChange,
  renderPicker,
  deletedName,
  isOptional,
  ...selectProps
}) {
  const { t } = useTranslation();
  const record = useRecord(entity, value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Select
        {...selectProps}
        label={isOptional ? t('optionalLabel', { label }) : label}
        value={value && (record?.name ?? deletedName)}
        onPress={() => setIsPickerVisible(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      {renderPicker({
        isVisible: isPickerVisible,
        title: label,
        selectedId: value,
        onSelect: (selectedRecord) => onChange(selectedRecord.id),
        onClose: () => setIsPickerVisible(false),
      })}
    </>
  );
}
