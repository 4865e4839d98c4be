import { toEpochDay, toLocalEpochDay } from '../utils/dates';
import { listRecordsBy } from './records';

export const PARTNER_CHECK_IN_DAYS = 14;

/** Returns the instant of the latest completed appointment or interaction other than a note, or null. */
export function getLastContactAt(records, contactId) {
  let lastContactAt = '';
  for (const { kind, at } of listRecordsBy(records, 'interaction', 'contactId', contactId)) {
    if (kind !== 'note' && at > lastContactAt) {
      lastContactAt = at;
    }
  }
  const appointments = listRecordsBy(records, 'appointment', 'contactId', contactId);
  for (const { status, startsAt, editedAt } of appointments) {
    // An appointment that was completed ahead of its start counts from that edit.
    const completedAt = editedAt < startsAt ? editedAt : startsAt;
    if (status === 'done' && completedAt > lastContactAt) {
      lastContactAt = completedAt;
    }
  }
  return lastContactAt || null;
}

/** Returns null when `lastContactAt` is null. An instant after `today` counts as 0 days. */
export function countDaysSinceContact(lastContactAt, today) {
  if (lastContactAt === null) {
    return null;
  }
  return Math.max(0, toEpochDay(today) - toLocalEpochDay(lastContactAt));
}
