import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Field, IconTile, ListRow, RowGroup } from '../../components';
import { assignColumns } from '../../domain/import/columnMapping';
import { FIELDS_BY_KIND } from '../../domain/import/importFields';
import { findExampleText } from '../../domain/import/importTable';
import ColumnPickerSheet from './ColumnPickerSheet';

const MAPPED_TILE = { icon: 'checkmark', tone: 'teal' };
const MISSING_TILE = { icon: 'alert', tone: 'red' };

/** Shows which column of `table` fills each field of `kind`, and lets the user change it. */
export default function ColumnMappingEditor({ kind, table, mapping, onChange }) {
  const { t } = useTranslation('importExport');
  const fields = FIELDS_BY_KIND[kind];
  const [picker, setPicker] = useState({ field: fields[0], isVisible: false });
  const columns = useMemo(
    () =>
      table.headers.map((header, index) => ({
        index,
        name: header || t('columns.unnamedColumn', { number: index + 1 }),
        example: findExampleText(table, [index]),
      })),
    [table, t],
  );
  const isListed = (field) => field.isRequired || mapping[field.name].length > 0;
  const unusedFields = fields.filter((field) => !isListed(field));
  const getLabel = (field) => t(`fields.${field.name}`);
  const openPicker = (field) => setPicker({ field, isVisible: true });

  function renderField(field) {
    const columnIndexes = mapping[field.name];
    const isMapped = columnIndexes.length > 0;
    const columnNames = columnIndexes.map((index) => columns[index].name).join(' + ');
    return (
      <ListRow
        key={field.name}
        leading={<IconTile {...(isMapped ? MAPPED_TILE : MISSING_TILE)} />}
        overline={getLabel(field)}
        title={
          isMapped
            ? findExampleText(table, columnIndexes) || t('columns.emptyColumn')
            : t('columns.chooseColumn')
        }
        titleColor={isMapped ? 'text' : 'error'}
        subtitle={isMapped && t('columns.source', { columnNames })}
        chevron="down"
        onPress={() => openPicker(field)}
      />
    );
  }

  return (
    <>
      <RowGroup>{fields.filter(isListed).map(renderField)}</RowGroup>
      {unusedFields.length > 0 && (
        <Field label={t('columns.unusedFields')} hint={t(`kinds.${kind}.unusedFieldsHint`)}>
          <ChipGroup label={t('columns.unusedFields')}>
            {unusedFields.map((field) => (
              <Chip key={field.name} icon="add" label={getLabel(field)} onPress={() => openPicker(field)} />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ColumnPickerSheet
        {...picker}
        label={getLabel(picker.field)}
        columns={columns}
        selectedIndexes={mapping[picker.field.name]}
        onChange={(columnIndexes) => onChange(assignColumns(mapping, picker.field.name, columnIndexes))}
        onClose={() => setPicker({ ...picker, isVisible: false })}
      />
    </>
  );
}
