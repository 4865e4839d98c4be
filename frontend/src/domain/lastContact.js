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
  for (const { status, startsAt } of listRecordsBy(records, 'appointment', 'contactId', contactId)) {
    if (status === 'done' && startsAt > lastContactAt) {
      lastContactAt = startsAt;
    }
  }
  return lastContactAt || null;
}

/** Returns null when `lastContactAt` is null. An appointment completed before its date counts as 0 days. */
export function countDaysSinceContact(lastContactAt, today) {
  if (lastContactAt === null) {
    return null;
  }
  return Math.max(0, toEpochDay(today) - toLocalEpochDay(lastContactAt));
}
