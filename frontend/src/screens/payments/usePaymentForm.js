import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBalance, previewPayment } from '../../domain/balances';
import { getBusiness } from '../../domain/records';
import { buildPaymentSchema } from '../../domain/validation/paymentSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/currency';
import { isZeroDecimal } from '../../utils/decimal';

/**
 * Returns the result of useRecordForm, with the typed `amount` ('0' while it is invalid), `setAmount`, and
 * the `balances` of previewPayment. Until an amount is typed, a new payment is everything that its contact owes.
 */
export function usePaymentForm({ draft = {} } = {}) {
  const { t } = useTranslation('payments');
  const { localeTag } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const schema = buildPaymentSchema({ localeTag, today });

  function formatAmount(amount) {
    return isZeroDecimal(amount) ? '' : formatAmountInput(amount, getBusiness(records).currency, localeTag);
  }

  const form = useRecordForm({
    entity: 'payment',
    schema,
    getDefaultValues: (payment = draft) => ({
      contactId: payment.contactId ?? null,
      amount: formatAmount(payment.amount ?? getBalance(records, payment.contactId).owedAmount),
      date: payment.date ?? today,
    }),
    getFeedback: () => ({ message: t('form.saved') }),
  });
  const [contactId, amountText] = useWatch({ control: form.control, name: ['contactId', 'amount'] });
  const amount = schema.shape.amount.safeParse(amountText).data ?? '0';

  const resetDefaultAmount = useEffectEvent(() => {
    if (!form.original && amountText === form.formState.defaultValues.amount) {
      form.resetField('amount', { defaultValue: formatAmount(getBalance(records, contactId).owedAmount) });
    }
  });
  useEffect(() => resetDefaultAmount(), [contactId]);

  return {
    ...form,
    amount,
    balances: contactId && previewPayment(records, { id: form.id, contactId, amount }),
    setAmount: (nextAmount) =>
      form.setValue('amount', formatAmount(nextAmount), { shouldDirty: true, shouldValidate: true }),
  };
}
