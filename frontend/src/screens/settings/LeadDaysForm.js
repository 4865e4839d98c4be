import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Stepper } from '../../components';
import FormInput from '../../components/form/FormInput';
import { MAX_RESTOCK_LEAD_DAYS } from '../../constants/limits';
import { buildLeadDaysSchema } from '../../domain/validation/businessSchemas';
import { useFormatters } from '../../hooks/useFormatters';

export default function LeadDaysForm({ restockLeadDays, onSubmit }) {
  const { t } = useTranslation('settings');
  const { formatInput, localeTag } = useFormatters();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildLeadDaysSchema(localeTag)),
    defaultValues: { restockLeadDays: formatInput(restockLeadDays) },
  });

  return (
    <>
      <FormInput
        as={Stepper}
        control={control}
        name="restockLeadDays"
        label={t('leadDays.label')}
        hint={t('leadDays.hint')}
        min={0}
        max={MAX_RESTOCK_LEAD_DAYS}
      />
      <Button label={t('common:save')} isLoading={formState.isSubmitting} onPress={handleSubmit(onSubmit)} />
    </>
  );
}
