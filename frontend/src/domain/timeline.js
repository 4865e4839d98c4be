import { compareValues, groupBy } from '../utils/collections';
import { getMonth, toLocalDate } from '../utils/dates';
import { listRecordsBy } from './records';

/** Sales and payments have a date and no time, so `createdAt` orders them within their day. */
const INSTANT_FIELDS_BY_ENTITY = {
  sale: 'createdAt',
  payment: 'createdAt',
  interaction: 'at',
  appointment: 'startsAt',
  reminder: 'dueAt',
};

/**
 * @typedef {object} TimelineEntry
 * @property {'sale' | 'payment' | 'interaction' | 'appointment' | 'reminder'} entity
 * @property {object} record
 * @property {string} date The local date.
 * @property {string} at The instant that orders the entries of one date.
 */

function compareNewestFirst(left, right) {
  return (
    compareValues(right.date, left.date) ||
    compareValues(right.at, left.at) ||
    compareValues(right.record.id, left.record.id)
  );
}

/** @returns {TimelineEntry[]} The contact's whole history, newest first. */
export function listTimeline(records, contactId) {
  const entries = [];
  for (const [entity, instantField] of Object.entries(INSTANT_FIELDS_BY_ENTITY)) {
    for (const record of listRecordsBy(records, entity, 'contactId', contactId)) {
      const at = record[instantField];
      entries.push({ entity, record, date: record.date ?? toLocalDate(at), at });
    }
  }
  return entries.sort(compareNewestFirst);
}

/** @returns {{month: string, entries: TimelineEntry[]}[]} In the order of `entries`. */
export function groupTimelineByMonth(entries) {
  const entriesByMonth = groupBy(entries, (entry) => getMonth(entry.date));
  return Array.from(entriesByMonth, ([month, group]) => ({ month, entries: group }));
}
