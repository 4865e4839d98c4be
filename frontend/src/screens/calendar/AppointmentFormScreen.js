import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { buildAppointmentEdits } from '../../domain/agendaEdits';
import { appointmentSchema } from '../../domain/validation/agendaSchemas';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import AgendaFormScreen from './AgendaFormScreen';
import { getDraftScheduleValues, getSavedScheduleValues } from './scheduleValues';

/** Route params: those of useRecordForm, and `draft: {contactId, title, date, time}`. */
export default function AppointmentFormScreen({ route }) {
  const { t } = useTranslation('calendar');
  const records = useRecords();
  const today = useToday();
  const draft = route.params?.draft ?? {};

  const form = useRecordForm({
    entity: 'appointment',
    schema: appointmentSchema,
    getDefaultValues: (appointment) =>
      appointment
        ? { title: appointment.title, ...getSavedScheduleValues(appointment.contactId, appointment.startsAt) }
        : { title: draft.title ?? '', ...getDraftScheduleValues(draft, today) },
    buildEdits: (submission) => buildAppointmentEdits(records, submission, today),
    getFeedback: () => ({ message: t('appointment.saved') }),
  });

  return (
    <AgendaFormScreen entity="appointment" form={form}>
      <FormInput
        control={form.control}
        name="title"
        label={t('appointment.textLabel')}
        placeholder={t('appointment.textPlaceholder')}
        enterKeyHint="done"
      />
    </AgendaFormScreen>
  );
}
