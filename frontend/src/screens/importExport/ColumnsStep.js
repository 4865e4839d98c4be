import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipGroup,
  Field,
  FormLayout,
  IconTile,
  ListRow,
  RowGroup,
  SwitchRow,
} from '../../components';
import { listMissingFields } from '../../domain/import/columnMapping';
import ColumnMappingEditor from './ColumnMappingEditor';
import ContactTypeField from './ContactTypeField';
import HintRow from './HintRow';
import MonthField from './MonthField';
import StepScreen from './StepScreen';

/** @param {object} props.settings From useFileSettings. */
export default function ColumnsStep({ flow, file, settings, onBack, onContinue }) {
  const { kind } = flow;
  const { table, mapping, planOptions } = settings;
  const { t } = useTranslation('importExport');
  const missingLabels = listMissingFields(kind, mapping).map((field) => t(`fields.${field.name}`));
  const isIncomplete = missingLabels.length > 0;

  const footer = (
    <>
      {isIncomplete && (
        <HintRow
          icon="information-circle-outline"
          text={t('columns.missingFields', { labels: missingLabels.join(', ') })}
        />
      )}
      <Button label={t('continue')} isDisabled={isIncomplete} onPress={onContinue} />
    </>
  );

  return (
    <StepScreen flow={flow} step="columns" onBack={onBack}>
      <FormLayout footer={footer}>
        <RowGroup dividerInset="text">
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="gray" />}
            title={file.fileName}
            subtitle={t('columns.rowCount', { count: table.rows.length })}
          />
          {!settings.isHeaderRecognized && (
            <SwitchRow
              label={t('columns.firstRowIsHeader')}
              value={settings.isFirstRowHeader}
              onChange={settings.setIsFirstRowHeader}
            />
          )}
        </RowGroup>
        {file.tables.length > 1 && (
          <Field label={t('columns.sheet')}>
            <ChipGroup
              isScrollable
              label={t('columns.sheet')}
              options={file.tables.map(({ sheetName }, index) => ({ value: index, label: sheetName }))}
              value={settings.tableIndex}
              onChange={settings.selectTable}
            />
          </Field>
        )}
        {kind === 'contacts' && (
          <ContactTypeField
            label={t(mapping.type.length > 0 ? 'columns.defaultContactType' : 'contactTypeLabel')}
            value={planOptions.contactType}
            onChange={settings.setContactType}
          />
        )}
        {kind === 'partners' && (
          <MonthField
            label={t(mapping.month.length > 0 ? 'columns.defaultMonth' : 'columns.month')}
            value={planOptions.month}
            onChange={settings.setMonth}
          />
        )}
        <ColumnMappingEditor kind={kind} table={table} mapping={mapping} onChange={settings.setMapping} />
      </FormLayout>
    </StepScreen>
  );
}
