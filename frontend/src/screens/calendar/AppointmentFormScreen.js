import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { buildAppointmentEdits } from '../../domain/agendaEdits';
import { appointmentSchema } from '../../domain/validation/agendaSchemas';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import AgendaFormScreen from './AgendaFormScreen';
import { useAgendaForm } from './useAgendaForm';

/** Route params: those of useRecordForm, and `draft: {contactId, title, date, time}`. */
export default function AppointmentFormScreen() {
  const { t } = useTranslation('calendar');
  const records = useRecords();
  const today = useToday();
  const form = useAgendaForm({
    entity: 'appointment',
    schema: appointmentSchema,
    buildEdits: (submission) => buildAppointmentEdits(records, submission, today),
  });

  return (
    <AgendaFormScreen entity="appointment" form={form}>
      <FormInput
        control={form.control}
        name="title"
        label={t('appointment.textLabel')}
        placeholder={t('appointment.textPlaceholder')}
        autoFocus={form.shouldFocusText}
        enterKeyHint="done"
      />
    </AgendaFormScreen>
  );
}
