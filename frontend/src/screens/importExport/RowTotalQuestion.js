import { useTranslation } from 'react-i18next';

import { Card, ChoiceField } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** Asks whether a sales column holds the value of one unit or of the whole row. */
export default function RowTotalQuestion({ question: { fieldName, example, isRowTotal }, onChange }) {
  const { t } = useTranslation('importExport');
  const { formatNumber } = useFormatters();
  const { value, qty, productName } = example;
  const field = t(`fields.${fieldName}`);

  return (
    <Card>
      <ChoiceField
        label={t('preview.rowTotalQuestion', { field, value: formatNumber(value), qty, productName })}
        options={[
          { value: false, label: t('preview.perUnit') },
          { value: true, label: t('preview.inTotal') },
        ]}
        value={isRowTotal}
        onChange={onChange}
      />
    </Card>
  );
}
