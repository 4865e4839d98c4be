import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, DetailRow, Field } from '../../../components';
import { getLineFieldName, listActionLines } from '../../../domain/chatActionDraft';
import { previewSaleDraft } from '../../../domain/chatActions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../utils/text';
import { useSaleFeedback } from '../../shared/useSaleFeedback';
import ContactMatchField from './ContactMatchField';
import DateTimeRow from './DateTimeRow';
import ProductMatchField from './ProductMatchField';
import ProposalCard from './ProposalCard';
import ShortageBanner from './ShortageBanner';
import { useProposal } from './useProposal';

export default function SaleProposal({ message }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatNumber } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const proposal = useProposal(message, useSaleFeedback());
  const { action, draft, getFieldProps } = proposal;
  const { lines, totals, shortages } = previewSaleDraft(records, draft, today);

  function renderLine(actionLine, index) {
    const fieldName = getLineFieldName(index);
    const shortage = shortages.find(({ productId }) => productId === lines[index]?.productId);
    return (
      <ProductMatchField
        key={fieldName}
        actionLine={actionLine}
        line={lines[index]}
        {...getFieldProps(fieldName)}
      >
        {shortage && <ShortageBanner {...shortage} />}
      </ProductMatchField>
    );
  }

  const amount = totals && (
    <AppText variant="figure" color="primaryText">
      {formatCurrency(totals.amount)}
    </AppText>
  );

  return (
    <ProposalCard proposal={proposal} title={t('assistant:action.types.sale')} trailing={amount}>
      <ContactMatchField
        label={t('client')}
        action={action}
        value={draft.contactId}
        {...getFieldProps('contactId')}
      />
      <DateTimeRow mode="date" proposal={proposal} />
      <Field error={getFieldProps('lines').error} style={styles.lines}>
        {listActionLines(action).map(renderLine)}
      </Field>
      {totals && (
        <DetailRow
          label={joinDetails([t('points'), t('profit')])}
          value={joinDetails([formatNumber(totals.points), formatCurrency(totals.profit)])}
        />
      )}
    </ProposalCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 0 },
});
