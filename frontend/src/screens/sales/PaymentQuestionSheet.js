import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import {
  computeAmountDue,
  computeRefundAmount,
  computeUnpaidAmount,
  listPaymentOptions,
} from '../../domain/salePayment';
import { useBusiness } from '../../hooks/useBusiness';
import { useFormatters } from '../../hooks/useFormatters';
import { isZeroDecimal } from '../../utils/decimal';

const TILES_BY_STATUS = {
  paid: { icon: 'checkmark-circle-outline', tone: 'teal' },
  partial: { icon: 'pie-chart-outline', tone: 'blue' },
  unpaid: { icon: 'wallet-outline', tone: 'amber' },
};

/**
 * Asks what was paid of the new `amountDue`, and saves the form with the answer.
 * @param {object} props.question The result of usePaymentQuestion.
 * @param {string} [props.hint]
 */
export default function PaymentQuestionSheet({ form, question, amountDue, hint }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatInput } = useFormatters();
  const { currency } = useBusiness();
  const totalChangedText = t('paymentQuestion.totalChanged', {
    previousAmount: formatCurrency(computeAmountDue(form.original.lines, currency)),
    amount: formatCurrency(amountDue),
  });
  const refundAmount = computeRefundAmount(form.original, amountDue, currency);
  const settledText = refundAmount
    ? t('paymentQuestion.refund', { amount: formatCurrency(refundAmount) })
    : t('paymentQuestion.nothingLeft');

  function setPayment({ paymentStatus, paidAmount }) {
    question.markAnswered(amountDue);
    form.setValue('paidAmount', formatInput(paidAmount));
    form.setValue('paymentStatus', paymentStatus);
  }

  function handleOptionPress(payment) {
    setPayment(payment);
    return form.submitForm();
  }

  function handleOtherAmountPress() {
    setPayment({ paymentStatus: 'partial' });
    form.setFocus('paidAmount');
  }

  function buildAction(payment) {
    const { paymentStatus, paidAmount } = payment;
    const unpaidAmount = computeUnpaidAmount(amountDue, payment);
    return {
      ...TILES_BY_STATUS[paymentStatus],
      label: paidAmount
        ? t('paymentQuestion.partialAmount', { amount: formatCurrency(paidAmount) })
        : t(`paymentStatus.${paymentStatus}`),
      subtitle: isZeroDecimal(unpaidAmount)
        ? settledText
        : t('leftToPay', { amount: formatCurrency(unpaidAmount) }),
      onPress: () => handleOptionPress(payment),
    };
  }

  const otherAmountAction = {
    icon: 'create-outline',
    tone: 'gray',
    label: t('paymentQuestion.otherAmount'),
    onPress: handleOtherAmountPress,
  };
  return (
    <ActionSheet
      isVisible={question.isVisible}
      title={t('paymentQuestion.title')}
      subtitle={hint ? `${totalChangedText} ${hint}` : totalChangedText}
      actions={[
        ...listPaymentOptions(form.original, amountDue, currency).map(buildAction),
        otherAmountAction,
      ]}
      onClose={question.closeSheet}
    />
  );
}
