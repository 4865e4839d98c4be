import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, RowGroup } from '../../components';
import FormInput from '../../components/form/FormInput';
import MoneyField from '../../components/form/MoneyField';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { isPositiveDecimal } from '../../utils/decimal';
import ContactRowField from '../shared/ContactRowField';
import DateRowField from '../shared/DateRowField';
import FormScreen from '../shared/FormScreen';
import BalanceBanner from './BalanceBanner';
import UnpaidSales from './UnpaidSales';
import { usePaymentForm } from './usePaymentForm';

/** Route params: those of useRecordForm, and `draft: {contactId}`. */
export default function PaymentFormScreen({ route }) {
  const { t } = useTranslation('payments');
  const { formatCurrency } = useFormatters();
  const today = useToday();
  const deleteRecord = useConfirmedDelete();
  const form = usePaymentForm(route.params);
  const { control, original, amount, balances } = form;
  const owedAmount = balances?.before.owedAmount ?? '0';
  const hasDebt = isPositiveDecimal(owedAmount);

  async function handleDelete() {
    const isDeleted = await deleteRecord({
      entity: 'payment',
      id: form.id,
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage', { amount: formatCurrency(form.record.amount) }),
      deletedMessage: t('form.deleted'),
    });
    if (isDeleted) {
      form.closeScreen();
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(original ? 'form.editTitle' : 'recordPayment')}
      submitLabel={t('form.save')}
      actions={original ? [{ icon: 'trash-outline', label: t('form.delete'), onPress: handleDelete }] : []}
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
