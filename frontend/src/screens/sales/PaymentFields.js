import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceField, GroupLabel } from '../../components';
import FormInput from '../../components/form/FormInput';
import MoneyField from '../../components/form/MoneyField';
import { spacing } from '../../constants/theme';
import { computeUnpaidAmount, PAYMENT_STATUSES } from '../../domain/salePayment';
import { useFormatters } from '../../hooks/useFormatters';
import { isPositiveDecimal } from '../../utils/decimal';
import { parseNumberInput } from '../../utils/numberInput';

/** The Payment section of the sale form: what was paid of `amountDue` at the time of the sale. */
export default function PaymentFields({ form: { control, clearErrors }, amountDue, hint }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, localeTag } = useFormatters();
  const [paymentStatus, paidText] = useWatch({ control, name: ['paymentStatus', 'paidAmount'] });
  const paidAmount = parseNumberInput(paidText, localeTag) ?? '0';
  const unpaidAmount = computeUnpaidAmount(amountDue, { paymentStatus, paidAmount });

  // Both errors depend on the total, and the form revalidates only the field that changed.
  useEffect(() => {
    clearErrors(['paymentStatus', 'paidAmount']);
  }, [amountDue, clearErrors]);

  return (
    <View style={styles.section}>
      <GroupLabel
        label={t('payment')}
        detail={isPositiveDecimal(unpaidAmount) && t('leftToPay', { amount: formatCurrency(unpaidAmount) })}
      />
      <FormInput
        as={ChoiceField}
        control={control}
        name="paymentStatus"
        label={t('payment')}
        isLabelHidden
        options={PAYMENT_STATUSES.map((value) => ({ value, label: t(`paymentStatus.${value}`) }))}
        hint={hint}
        style={styles.chips}
      />
      {paymentStatus === 'partial' && (
        <FormInput
          as={MoneyField}
          control={control}
          name="paidAmount"
          label={t('form.paidAmount')}
          autoFocus={paidText === ''}
          enterKeyHint="done"
          style={styles.paidAmount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  // A chip's touch target is taller than its pill.
  chips: { marginVertical: -spacing.xs },
  paidAmount: { marginTop: spacing.md },
});
