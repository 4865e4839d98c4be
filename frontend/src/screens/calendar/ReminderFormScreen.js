import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { buildReminderEdits } from '../../domain/agendaEdits';
import { reminderSchema } from '../../domain/validation/agendaSchemas';
import AgendaFormScreen from './AgendaFormScreen';
import { useAgendaForm } from './useAgendaForm';

/** Route params: those of useRecordForm, and `draft: {contactId, text, date, time}`. */
export default function ReminderFormScreen() {
  const { t } = useTranslation('calendar');
  const form = useAgendaForm({
    entity: 'reminder',
    schema: reminderSchema,
    buildEdits: buildReminderEdits,
  });

  return (
    <AgendaFormScreen entity="reminder" form={form}>
      <FormInput
        control={form.control}
        name="text"
        label={t('reminder.textLabel')}
        placeholder={t('reminder.textPlaceholder')}
        autoFocus={form.shouldFocusText}
        multiline
      />
    </AgendaFormScreen>
  );
}
