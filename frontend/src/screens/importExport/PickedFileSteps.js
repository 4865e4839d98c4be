import { useTranslation } from 'react-i18next';

import ColumnsStep from './ColumnsStep';
import FormatQuestion from './FormatQuestion';
import ReviewSteps from './ReviewSteps';
import { useFileSettings } from './useFileSettings';
import { useRowReading } from './useRowReading';

/** The steps after a file was read. `file` is `{fileName, tables}`. */
export default function PickedFileSteps({ flow, file, onBack }) {
  const { t } = useTranslation('importExport');
  const settings = useFileSettings(flow.kind, file.tables);
  const { table, nextTable, mapping, planOptions } = settings;
  const { reading, isReading, progress, startReading, changeFormat, clearReading } = useRowReading({
    kind: flow.kind,
    table,
    mapping,
  });

  function openNextTable() {
    settings.selectTable(file.tables.indexOf(nextTable));
    clearReading();
  }
  const nextAction = nextTable && {
    label: t('summary.nextSheet', { name: nextTable.sheetName }),
    onPress: openNextTable,
  };

  if (!reading && !isReading) {
    return (
      <ColumnsStep flow={flow} file={file} settings={settings} onBack={onBack} onContinue={startReading} />
    );
  }
  return (
    <ReviewSteps
      flow={flow}
      rows={reading?.rows}
      readingProgress={isReading ? progress : null}
      planOptions={planOptions}
      nextAction={nextAction}
      onBack={clearReading}
    >
      {reading?.ambiguities.map((ambiguity) => (
        <FormatQuestion
          key={ambiguity.fieldName}
          ambiguity={ambiguity}
          format={reading.formats[ambiguity.fieldName]}
          onChange={(format) => changeFormat(ambiguity.fieldName, format)}
        />
      ))}
    </ReviewSteps>
  );
}
