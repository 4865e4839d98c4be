import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { REMOVAL_REASONS } from '../../domain/validation/adjustmentSchema';
import { useToday } from '../../hooks/useToday';
import DeletedRecordScreen from '../shared/DeletedRecordScreen';
import FormScreen from '../shared/FormScreen';
import StepperCard from '../shared/StepperCard';
import { useDeleteActions } from '../shared/useDeleteActions';
import LotField from './LotField';
import ProductSummary from './ProductSummary';
import { useAdjustmentForm } from './useAdjustmentForm';

/**
 * Counts a lot, or removes units from it.
 * Route params: those of useRecordForm, and for a new adjustment `draft: {lotId, reason, qty?}`.
 */
export default function AdjustmentFormScreen({ route }) {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const form = useAdjustmentForm(route.params);
  const deleteActions = useDeleteActions(form, {
    entity: 'stockAdjustment',
    keyPrefix: 'inventory:adjustment',
  });
  const { control, original, stock, lotStatus } = form;
  const isCount = form.getValues('reason') === 'count';
  const title = t(isCount ? 'count.title' : 'removal.title');

  if (!lotStatus) {
    return <DeletedRecordScreen title={title} onBack={form.closeScreen} />;
  }
  // `remainingCount` already excludes the units of a saved removal, so it is the limit of a new one only.
  const removalHint = !original && t('removal.quantityHint', { count: lotStatus.remainingCount });
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t(isCount ? 'count.save' : 'common:save')}
      actions={deleteActions}
    >
      <ProductSummary stock={stock} />
      <FormInput as={LotField} control={control} name="lotId" lots={stock.lots} />
      {isCount ? (
        <FormInput
          control={control}
          name="qty"
          label={t('count.quantity')}
          icon="clipboard-outline"
          hint={t('count.quantityHint', { count: lotStatus.remainingCount })}
          autoFocus={!original}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      ) : (
        <>
          <FormInput
            as={ChoiceField}
            control={control}
            name="reason"
            label={t('removal.reason')}
            options={REMOVAL_REASONS.map((value) => ({ value, label: t(`removal.reasons.${value}`) }))}
          />
          <FormInput
            as={StepperCard}
            control={control}
            name="qty"
            label={t('common:quantity')}
            hint={removalHint}
          />
        </>
      )}
      <FormInput as={DateField} control={control} name="date" label={t('common:date')} maximumDate={today} />
    </FormScreen>
  );
}
