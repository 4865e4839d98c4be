import { useTranslation } from 'react-i18next';

import { Card, ChoiceField } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** Asks how to read a column whose values fit two formats, with both readings of one of its cells. */
export default function FormatQuestion({ ambiguity, format, onChange }) {
  const { t } = useTranslation('importExport');
  const { formatInput, formatShortDate, formatMonth } = useFormatters();
  const { fieldName, notation, text, readings } = ambiguity;
  const formatValue = { number: formatInput, date: formatShortDate, month: formatMonth }[notation];

  return (
    <Card>
      <ChoiceField
        label={t('preview.formatQuestion', { field: t(`fields.${fieldName}`), text })}
        options={readings.map((reading) => ({ value: reading.format, label: formatValue(reading.value) }))}
        value={format}
        onChange={onChange}
      />
    </Card>
  );
}
