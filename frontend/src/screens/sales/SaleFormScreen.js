import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components';
import FormInput from '../../components/form/FormInput';
import { hasAppliedPayments } from '../../domain/balances';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import ContactRowField from '../shared/ContactRowField';
import DateRowField from '../shared/DateRowField';
import FormScreen from '../shared/FormScreen';
import LineFields from './LineFields';
import PaymentFields from './PaymentFields';
import PaymentQuestionSheet from './PaymentQuestionSheet';
import SaleFormSummary from './SaleFormSummary';
import ShippingSwitch from './ShippingSwitch';
import { usePaymentQuestion } from './usePaymentQuestion';
import { useSaleForm } from './useSaleForm';
import { useSalePreview } from './useSalePreview';

/** Route params: those of useRecordForm, and `draft` as described in domain/saleDraft.js. */
export default function SaleFormScreen({ route }) {
  const { t } = useTranslation('sales');
  const records = useRecords();
  const today = useToday();
  const paymentQuestion = usePaymentQuestion();
  const form = useSaleForm(route.params, paymentQuestion.confirmSubmission);
  const preview = useSalePreview(form);
  const { control, original, record } = form;
  const paymentHint = record && hasAppliedPayments(records, record) ? t('form.laterPaymentsHint') : null;

  return (
    <FormScreen
      form={form}
      title={t(route.params?.id ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.save')}
      summary={<SaleFormSummary control={control} preview={preview} />}
    >
      <RowGroup>
        <FormInput
          as={ContactRowField}
          control={control}
          name="contactId"
          label={t('client')}
          placeholder={t('form.chooseClient')}
        />
        <FormInput
          as={DateRowField}
          control={control}
          name="date"
          label={t('common:date')}
          maximumDate={today}
        />
      </RowGroup>
      <LineFields form={form} preview={preview} />
      <PaymentFields form={form} amountDue={preview.amountDue} hint={paymentHint} />
      <RowGroup>
        <FormInput as={ShippingSwitch} control={control} name="deductsStock" />
      </RowGroup>
      {original && (
        <PaymentQuestionSheet
          form={form}
          question={paymentQuestion}
          amountDue={preview.amountDue}
          hint={paymentHint}
        />
      )}
    </FormScreen>
  );
}
