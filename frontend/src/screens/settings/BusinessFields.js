import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { listCurrencies } from '../../utils/regionData';
import RegionOptionField from './RegionOptionField';

/** The name, currency and points goal inputs of `form`. */
export default function BusinessFields({ form, currencyHint }) {
  const { t } = useTranslation('settings', { keyPrefix: 'business' });
  const { control, setFocus } = form;

  return (
    <>
      <FormInput
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        icon="storefront-outline"
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('pointsGoal')}
      />
      <FormInput
        as={RegionOptionField}
        control={control}
        name="currency"
        label={t('currency')}
        hint={currencyHint}
        icon="cash-outline"
        listOptions={listCurrencies}
        searchPlaceholder={t('currencySearch')}
      />
      <FormInput
        control={control}
        name="pointsGoal"
        label={t('pointsGoal')}
        hint={t('pointsGoalHint')}
        suffix={t('points')}
        icon="flag-outline"
        inputMode="numeric"
        enterKeyHint="done"
      />
    </>
  );
}
