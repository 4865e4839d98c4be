/** The initial `contactId`, `date` and `time` of the appointment and reminder forms. */
import { toLocalDate, toLocalTime } from '../../utils/dates';

export function getSavedScheduleValues(contactId, instant) {
  return { contactId: contactId ?? null, date: toLocalDate(instant), time: toLocalTime(instant) };
}

export function getDraftScheduleValues(draft, today) {
  return { contactId: draft.contactId ?? null, date: draft.date ?? today, time: draft.time ?? null };
}
