import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { isPositiveDecimal } from '../../utils/decimal';

/** Says what the contact's `balance` will be once the payment is saved. */
export default function BalanceBanner({ balance: { owedAmount, creditAmount } }) {
  const { t } = useTranslation('payments');
  const { formatCurrency } = useFormatters();

  if (isPositiveDecimal(owedAmount)) {
    return <Banner icon="wallet-outline" text={t('form.willOwe', { amount: formatCurrency(owedAmount) })} />;
  }
  if (isPositiveDecimal(creditAmount)) {
    const text = t('form.willHaveCredit', { amount: formatCurrency(creditAmount) });
    return <Banner tone="blue" icon="information-circle-outline" text={text} />;
  }
  return <Banner tone="teal" icon="checkmark-circle-outline" text={t('form.willBeSettled')} />;
}
