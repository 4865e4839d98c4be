import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { useFormatters } from '../../hooks/useFormatters';

/** The inputs of `form` for a partner's `rank`, and for `monthlyPoints` in `form.pointsMonth`. */
export default function PartnerFields({ form }) {
  const { t } = useTranslation('contacts');
  const { formatMonthName } = useFormatters();
  const pointsLabel = t('form.monthlyPoints', { month: formatMonthName(form.pointsMonth) });

  return (
    <>
      <FormInput
        control={form.control}
        name="rank"
        label={t('common:optionalLabel', { label: t('form.rank') })}
        icon="ribbon-outline"
        placeholder={t('form.rankPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('monthlyPoints')}
      />
      <FormInput
        control={form.control}
        name="monthlyPoints"
        label={t('common:optionalLabel', { label: pointsLabel })}
        icon="star-outline"
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </>
  );
}
