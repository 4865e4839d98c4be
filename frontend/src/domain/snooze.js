import { addDays, addMonthsToDate } from '../utils/dates';
import { buildUpdate } from './edits';

const END_DATE_GETTERS_BY_DURATION = {
  oneDay: (today) => addDays(today, 1),
  oneWeek: (today) => addDays(today, 7),
  oneMonth: (today) => addMonthsToDate(today, 1),
  sixMonths: (today) => addMonthsToDate(today, 6),
};

export const SNOOZE_DURATIONS = Object.keys(END_DATE_GETTERS_BY_DURATION);

/** A contact returns to My Day on `snoozedUntil`. */
export function isSnoozed(contact, today) {
  return Boolean(contact.snoozedUntil) && today < contact.snoozedUntil;
}

/**
 * @param {string} duration One of SNOOZE_DURATIONS.
 * @returns {{snoozedUntil: string, edits: object[], undoEdits: object[]}}
 */
export function buildSnoozeEdits(contact, duration, today) {
  const snoozedUntil = END_DATE_GETTERS_BY_DURATION[duration](today);
  return {
    snoozedUntil,
    edits: [buildUpdate('contact', contact.id, { snoozedUntil })],
    undoEdits: [buildUpdate('contact', contact.id, { snoozedUntil: contact.snoozedUntil ?? null })],
  };
}

/**
 * Returns the edits that end an active snooze, which accompany every saved sale and appointment. There are
 * none when `contact` is absent or not snoozed.
 */
export function buildEndSnoozeEdits(contact, today) {
  if (!contact || !isSnoozed(contact, today)) {
    return [];
  }
  return [buildUpdate('contact', contact.id, { snoozedUntil: null })];
}
