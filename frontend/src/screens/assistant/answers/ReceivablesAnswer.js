import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getReceivables } from '../../../domain/balances';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import AnswerCard from './AnswerCard';
import ContactAnswerRow from './ContactAnswerRow';

export default function ReceivablesAnswer() {
  const { t } = useTranslation('payments');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { totalAmount, debtors } = getReceivables(useRecords());

  return (
    <AnswerCard
      icon="wallet-outline"
      tone="amber"
      overline={t('receivables.title')}
      title={debtors.length > 0 ? formatCurrency(totalAmount) : t('receivables.emptyTitle')}
      items={debtors}
      renderItem={({ contact, owedAmount, oldestSaleDate }) => (
        <ContactAnswerRow
          key={contact.id}
          contact={contact}
          subtitle={t('receivables.since', { date: formatShortDate(oldestSaleDate) })}
          trailing={formatCurrency(owedAmount)}
        />
      )}
      onOpen={() => navigation.navigate('Receivables')}
    />
  );
}
