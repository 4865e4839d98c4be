import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, TimeField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { INTERACTION_KINDS } from '../../domain/validation/interactionSchema';
import { useToday } from '../../hooks/useToday';
import ContactField from '../shared/ContactField';
import FormScreen from '../shared/FormScreen';
import { useDeleteActions } from '../shared/useDeleteActions';
import { useInteractionForm } from './useInteractionForm';

/** Route params: those of useRecordForm, and `draft: {contactId}`. */
export default function InteractionFormScreen({ route }) {
  const { t } = useTranslation('contacts');
  const today = useToday();
  const form = useInteractionForm(route.params);
  const deleteActions = useDeleteActions(form, { entity: 'interaction', keyPrefix: 'contacts:interaction' });
  const { control, original } = form;
  const isNote = useWatch({ control, name: 'kind' }) === 'note';

  return (
    <FormScreen
      form={form}
      title={t(original ? 'interaction.editTitle' : 'actions.logInteraction')}
      submitLabel={t('interaction.save')}
      actions={deleteActions}
    >
      <FormInput as={ContactField} control={control} name="contactId" label={t('interaction.contact')} />
      <FormInput
        as={ChoiceField}
        control={control}
        name="kind"
        label={t('interaction.kind')}
        options={INTERACTION_KINDS.map((value) => ({ value, label: t(`interaction.kinds.${value}`) }))}
        hint={isNote && t('interaction.noteHint')}
      />
      <FormInput
        control={control}
        name="text"
        label={isNote ? t('details.notes') : t('common:optionalLabel', { label: t('details.notes') })}
        placeholder={t('interaction.textPlaceholder')}
        multiline
      />
      <FormInput as={DateField} control={control} name="date" label={t('common:date')} maximumDate={today} />
      <FormInput as={TimeField} control={control} name="time" label={t('common:time')} />
    </FormScreen>
  );
}
