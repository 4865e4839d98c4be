import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { buildReminderEdits } from '../../domain/agendaEdits';
import { reminderSchema } from '../../domain/validation/agendaSchemas';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import AgendaFormScreen from './AgendaFormScreen';
import { getDraftScheduleValues, getSavedScheduleValues } from './scheduleValues';

/** Route params: those of useRecordForm, and `draft: {contactId, text, date, time}`. */
export default function ReminderFormScreen({ route }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const draft = route.params?.draft ?? {};

  const form = useRecordForm({
    entity: 'reminder',
    schema: reminderSchema,
    getDefaultValues: (reminder) =>
      reminder
        ? { text: reminder.text, ...getSavedScheduleValues(reminder.contactId, reminder.dueAt) }
        : { text: draft.text ?? '', ...getDraftScheduleValues(draft, today) },
    buildEdits: buildReminderEdits,
    getFeedback: () => ({ message: t('reminder.saved') }),
  });

  return (
    <AgendaFormScreen entity="reminder" form={form}>
      <FormInput
        control={form.control}
        name="text"
        label={t('reminder.textLabel')}
        placeholder={t('reminder.textPlaceholder')}
        multiline
      />
    </AgendaFormScreen>
  );
}
