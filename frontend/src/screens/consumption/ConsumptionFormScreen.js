import { useTranslation } from 'react-i18next';

import { DateField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { buildConsumptionSchema } from '../../domain/validation/consumptionSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import FormScreen from '../shared/FormScreen';
import ProductField from '../shared/ProductField';
import StepperCard from '../shared/StepperCard';
import { useDeleteActions } from '../shared/useDeleteActions';

/** Route params: those of useRecordForm, and `draft: {productId}`. */
export default function ConsumptionFormScreen({ route }) {
  const { t } = useTranslation('consumption');
  const { localeTag } = useFormatters();
  const today = useToday();
  const draft = route.params?.draft ?? {};

  const form = useRecordForm({
    entity: 'consumption',
    schema: buildConsumptionSchema({ localeTag, today }),
    getDefaultValues: (consumption = draft) => ({
      productId: consumption.productId ?? null,
      qty: String(consumption.qty ?? 1),
      date: consumption.date ?? today,
    }),
    getFeedback: () => ({ message: t('form.saved') }),
  });
  const deleteActions = useDeleteActions(form, { entity: 'consumption', keyPrefix: 'consumption:form' });
  const { control, original } = form;

  return (
    <FormScreen
      form={form}
      title={t(original ? 'form.editTitle' : 'logUse')}
      submitLabel={t('form.save')}
      actions={deleteActions}
    >
      <FormInput
        as={ProductField}
        control={control}
        name="productId"
        label={t('inventory:product')}
        placeholder={t('form.chooseProduct')}
      />
      <FormInput
        as={StepperCard}
        control={control}
        name="qty"
        label={t('common:quantity')}
        hint={t('form.quantityHint')}
      />
      <FormInput as={DateField} control={control} name="date" label={t('common:date')} maximumDate={today} />
    </FormScreen>
  );
}
