import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AGENDA_FIELDS_BY_ENTITY, reopenRescheduledItem } from '../../domain/agendaEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { toLocalDate, toLocalTime } from '../../utils/dates';

/**
 * Returns the result of useRecordForm for an appointment or a reminder, with `shouldFocusText`, which is true
 * when the form opens without a title or text.
 */
export function useAgendaForm({ entity, schema, buildEdits }) {
  const { t } = useTranslation('calendar');
  const { formatDateTime } = useFormatters();
  const { clock } = useServices();
  const today = useToday();
  const draft = useRoute().params?.draft ?? {};
  const { textField, timeField } = AGENDA_FIELDS_BY_ENTITY[entity];

  function getDefaultValues(original) {
    const source = original ?? draft;
    return {
      [textField]: source[textField] ?? '',
      contactId: source.contactId ?? null,
      date: original ? toLocalDate(original[timeField]) : (draft.date ?? today),
      time: original ? toLocalTime(original[timeField]) : (draft.time ?? null),
    };
  }

  const form = useRecordForm({
    entity,
    schema,
    getDefaultValues,
    buildEdits: (submission) => buildEdits(reopenRescheduledItem(entity, submission, clock.getTime())),
    getFeedback: ({ fields }) => ({
      message: t(`${entity}.saved`, { dateTime: formatDateTime(fields[timeField]) }),
    }),
  });
  return { ...form, shouldFocusText: !form.original && !draft[textField] };
}
