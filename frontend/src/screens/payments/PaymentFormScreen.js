import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, RowGroup } from '../../components';
import FormInput from '../../components/form/FormInput';
import MoneyField from '../../components/form/MoneyField';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { isPositiveDecimal } from '../../utils/decimal';
import ContactRowField from '../shared/ContactRowField';
import DateRowField from '../shared/DateRowField';
import FormScreen from '../shared/FormScreen';
import { useDeleteActions } from '../shared/useDeleteActions';
import BalanceBanner from './BalanceBanner';
import UnpaidSales from './UnpaidSales';
import { usePaymentForm } from './usePaymentForm';

/** Route params: those of useRecordForm, and `draft: {contactId}`. */
export default function PaymentFormScreen({ route }) {
  const { t } = useTranslation('payments');
  const { formatCurrency } = useFormatters();
  const today = useToday();
  const form = usePaymentForm(route.params);
  const deleteActions = useDeleteActions(form, { entity: 'payment', keyPrefix: 'payments:form' });
  const { control, amount, balances } = form;
  const owedAmount = balances?.before.owedAmount ?? '0';
  const hasDebt = isPositiveDecimal(owedAmount);

  return (
    <FormScreen
      form={form}
      title={t(route.params?.id ? 'form.editTitle' : 'recordPayment')}
      submitLabel={t('form.save')}
      actions={deleteActions}
    >
      <RowGroup>
        <FormInput
          as={ContactRowField}
          control={control}
          name="contactId"
          label={t('form.contact')}
          placeholder={t('form.chooseContact')}
        />
        <FormInput
          as={DateRowField}
          control={control}
          name="date"
          label={t('common:date')}
          maximumDate={today}
        />
      </RowGroup>
      <View>
        <FormInput
          as={MoneyField}
          control={control}
          name="amount"
          label={t('form.amount')}
          enterKeyHint="done"
        />
        {hasDebt && amount !== owedAmount && (
          <ChipGroup>
            <Chip
              label={t('form.fullAmount', { amount: formatCurrency(owedAmount) })}
              onPress={() => form.setAmount(owedAmount)}
            />
          </ChipGroup>
        )}
      </View>
      {balances && isPositiveDecimal(amount) && <BalanceBanner balance={balances.after} />}
      {hasDebt && <UnpaidSales {...balances} />}
    </FormScreen>
  );
}
