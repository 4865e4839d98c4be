import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { buildBusinessDetailsSchema } from '../../domain/validation/businessSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { listCountries } from '../../utils/regionData';
import FormScreen from '../shared/FormScreen';
import BusinessFields from './BusinessFields';
import RegionOptionField from './RegionOptionField';

/** Route params: `id`, the id of the business. */
export default function BusinessFormScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'business' });
  const { formatInput, localeTag } = useFormatters();

  const form = useRecordForm({
    entity: 'business',
    schema: buildBusinessDetailsSchema(localeTag),
    getDefaultValues: (business) => ({
      name: business.name,
      currency: business.currency,
      pointsGoal: formatInput(business.pointsGoal),
      countryCode: business.countryCode ?? null,
      assistantName: business.assistantName,
    }),
    getFeedback: () => ({ message: t('saved') }),
  });

  return (
    <FormScreen form={form} title={t('title')}>
      <BusinessFields form={form} currencyHint={t('currencyHint')} />
      <FormInput
        as={RegionOptionField}
        control={form.control}
        name="countryCode"
        label={t('country')}
        hint={t('countryHint')}
        icon="earth-outline"
        listOptions={listCountries}
        searchPlaceholder={t('countrySearch')}
      />
      <FormInput
        control={form.control}
        name="assistantName"
        label={t('assistantName')}
        icon="sparkles-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
