import { useTranslation } from 'react-i18next';

import { getBalance } from '../../../domain/balances';
import { listMatches } from '../../../domain/chatActionDraft';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { isPositiveDecimal } from '../../../utils/decimal';
import ContactAnswerRow from './ContactAnswerRow';
import MatchesCard from './MatchesCard';
import ReceivablesAnswer from './ReceivablesAnswer';

/** Shows the balances of `query.contactIds`, or every debtor when the question named nobody. */
export default function BalancesAnswer({ query: { contactIds = [] } }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency } = useFormatters();
  const records = useRecords();

  function getBalanceProps({ owedAmount, creditAmount }) {
    if (isPositiveDecimal(owedAmount)) {
      return { title: t('owesAmount', { amount: formatCurrency(owedAmount) }), titleColor: 'amber' };
    }
    if (isPositiveDecimal(creditAmount)) {
      return { title: t('balance.credit', { amount: formatCurrency(creditAmount) }), titleColor: 'teal' };
    }
    return { title: t('assistant:answers.owesNothing') };
  }

  function renderContact(contact) {
    const balanceProps = getBalanceProps(getBalance(records, contact.id));
    return (
      <ContactAnswerRow
        key={contact.id}
        contact={contact}
        overline={contact.name}
        chevron="forward"
        {...balanceProps}
      />
    );
  }

  if (contactIds.length === 0) {
    return <ReceivablesAnswer />;
  }
  return <MatchesCard matches={listMatches(records, 'contact', contactIds)} renderMatch={renderContact} />;
}
