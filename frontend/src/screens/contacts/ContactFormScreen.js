import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { CONTACT_TYPES } from '../../domain/validation/contactSchema';
import ContactField from '../shared/ContactField';
import FormScreen from '../shared/FormScreen';
import PartnerFields from '../shared/PartnerFields';
import PhotoField from '../shared/PhotoField';
import { useContactForm } from './useContactForm';

/** Route params: those of useRecordForm, `draft: {name, type, sponsorId}` and `shouldFocusPhone`. */
export default function ContactFormScreen({ route }) {
  const { t } = useTranslation('contacts');
  const { params = {} } = route;
  const form = useContactForm(params);
  const { control, original, resetField } = form;
  const isPartner = useWatch({ control, name: 'type' }) === 'partner';
  const getOptionalLabel = (key) => t('common:optionalLabel', { label: t(key) });

  // A partner's check-in interval is fixed. An invalid `followUpDays` in the hidden input would block the save.
  useEffect(() => {
    if (isPartner) {
      resetField('followUpDays');
    }
  }, [isPartner, resetField]);

  return (
    <FormScreen
      form={form}
      title={t(original ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.save')}
    >
      <FormInput as={PhotoField} control={control} name="photoId" entity="contact" />
      <FormInput
        control={control}
        name="name"
        label={t('form.name')}
        icon="person-outline"
        autoFocus={!original}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormInput
        as={ChoiceField}
        control={control}
        name="type"
        label={t('form.type')}
        options={CONTACT_TYPES.map((value) => ({ value, label: t(`common:contactType.${value}`) }))}
      />
      <FormInput
        control={control}
        name="phone"
        label={getOptionalLabel('details.phone')}
        icon="call-outline"
        autoFocus={params.shouldFocusPhone}
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(isPartner ? 'rank' : 'notes')}
      />
      {isPartner && <PartnerFields form={form} />}
      <FormInput
        control={control}
        name="notes"
        label={getOptionalLabel('details.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
      />
      <FormInput
        as={ContactField}
        control={control}
        name="sponsorId"
        type="partner"
        label={t('details.sponsor')}
        icon="git-network-outline"
        placeholder={t('form.sponsorPlaceholder')}
        isOptional
      />
      {!isPartner && (
        <FormInput
          control={control}
          name="followUpDays"
          label={t('form.followUpDays')}
          icon="repeat-outline"
          suffix={t('form.followUpUnit')}
          hint={t('form.followUpHint')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      )}
    </FormScreen>
  );
}
