import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../components';
import { acceptsSeveralColumns } from '../../domain/import/importFields';
import CheckRow from './CheckRow';

/**
 * Chooses the file's columns for `field`.
 * @param {{index: number, name: string, example: string}[]} props.columns
 * @param {(columnIndexes: number[]) => void} props.onChange
 */
export default function ColumnPickerSheet({
  isVisible,
  field,
  label,
  columns,
  selectedIndexes,
  onChange,
  onClose,
}) {
  const { t } = useTranslation('importExport');
  const isMultiple = acceptsSeveralColumns(field);
  const filledFirstColumns = [...columns].sort(
    (left, right) => Number(!left.example) - Number(!right.example),
  );

  function toggleColumn(index) {
    const isSelected = selectedIndexes.includes(index);
    onChange(isSelected ? selectedIndexes.filter((other) => other !== index) : [...selectedIndexes, index]);
  }

  function selectAndClose(columnIndexes) {
    onChange(columnIndexes);
    onClose();
  }

  const footer = (
    <>
      {isMultiple && <Button label={t('done')} onPress={onClose} />}
      {!field.isRequired && (
        <Button variant="text" label={t('columns.skipField')} onPress={() => selectAndClose([])} />
      )}
    </>
  );

  return (
    <Sheet
      isPadded={false}
      isVisible={isVisible}
      title={label}
      subtitle={t(isMultiple ? 'columns.chooseSeveral' : 'columns.chooseOne')}
      footer={footer}
      onClose={onClose}
    >
      {filledFirstColumns.map(({ index, name, example }) => (
        <CheckRow
          key={index}
          role={isMultiple ? 'checkbox' : 'radio'}
          title={name}
          subtitle={example || t('columns.emptyColumn')}
          isChecked={selectedIndexes.includes(index)}
          onPress={() => (isMultiple ? toggleColumn(index) : selectAndClose([index]))}
        />
      ))}
    </Sheet>
  );
}
