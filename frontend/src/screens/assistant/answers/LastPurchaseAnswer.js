import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listMatches } from '../../../domain/chatActionDraft';
import { findLatestSale } from '../../../domain/sales';
import { computeTotals } from '../../../domain/saleTotals';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { joinDetails } from '../../../utils/text';
import { useSaleSummary } from '../../shared/useSaleSummary';
import ContactAnswerRow from './ContactAnswerRow';
import MatchesCard from './MatchesCard';

export default function LastPurchaseAnswer({ query }) {
  const { t } = useTranslation('assistant');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const describeSale = useSaleSummary();

  function renderContact(contact) {
    const sale = findLatestSale(records, contact.id);
    if (!sale) {
      return (
        <ContactAnswerRow
          key={contact.id}
          contact={contact}
          subtitle={t('answers.noPurchases')}
          chevron="forward"
        />
      );
    }
    return (
      <ContactAnswerRow
        key={contact.id}
        contact={contact}
        overline={contact.name}
        title={describeSale(sale)}
        subtitle={joinDetails([formatShortDate(sale.date), formatCurrency(computeTotals(sale.lines).amount)])}
        chevron="forward"
        onPress={() => navigation.navigate('SaleDetail', { id: sale.id })}
      />
    );
  }

  return (
    <MatchesCard matches={listMatches(records, 'contact', query.contactIds)} renderMatch={renderContact} />
  );
}
