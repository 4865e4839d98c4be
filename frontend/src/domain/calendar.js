import { compareValues } from '../utils/collections';
import { fromEpochDay, getDayRange, toEpochDay, toLocalEpochDay } from '../utils/dates';
import { AGENDA_FIELDS_BY_ENTITY, OPEN_STATUS_BY_ENTITY } from './agendaEdits';
import { getRecord, listRecords } from './records';

/**
 * @typedef {object} AgendaItem
 * @property {'appointment' | 'reminder'} entity
 * @property {object} record
 * @property {string} title The appointment's title or the reminder's text.
 * @property {string} at `startsAt` or `dueAt`.
 * @property {object | null} contact Null when the record has no contact or its contact was deleted.
 * @property {boolean} isOpen Neither done nor cancelled.
 * @property {boolean} isOverdue An open reminder of an earlier day.
 */

function buildAgendaItem(records, entity, record, todayStart) {
  const { textField, timeField } = AGENDA_FIELDS_BY_ENTITY[entity];
  return {
    entity,
    record,
    title: record[textField],
    at: record[timeField],
    contact: getRecord(records, 'contact', record.contactId) ?? null,
    isOpen: record.status === OPEN_STATUS_BY_ENTITY[entity],
    isOverdue: entity === 'reminder' && isOverdueReminder(record, todayStart),
  };
}

function isOverdueReminder({ status, dueAt }, todayStart) {
  return status === 'open' && dueAt < todayStart;
}

/**
 * Returns the appointments and reminders of `date` in time order. Overdue reminders also appear on `today`.
 * Cancelled appointments are listed and not counted.
 *
 * @returns {{items: AgendaItem[], openCount: number, doneCount: number}}
 */
export function getAgenda(records, date, today) {
  const { start, end } = getDayRange(date);
  const todayStart = getDayRange(today).start;
  const isOnDate = (instant) => start <= instant && instant < end;

  const appointmentItems = listRecords(records, 'appointment')
    .filter((appointment) => isOnDate(appointment.startsAt))
    .map((appointment) => buildAgendaItem(records, 'appointment', appointment, todayStart));
  const reminderItems = listRecords(records, 'reminder')
    .filter(
      (reminder) => isOnDate(reminder.dueAt) || (date === today && isOverdueReminder(reminder, todayStart)),
    )
    .map((reminder) => buildAgendaItem(records, 'reminder', reminder, todayStart));
  const items = [...appointmentItems, ...reminderItems].sort(
    (left, right) => compareValues(left.at, right.at) || compareValues(left.record.id, right.record.id),
  );

  return {
    items,
    openCount: items.filter((item) => item.isOpen).length,
    doneCount: items.filter((item) => item.record.status === 'done').length,
  };
}

/** Returns, in ascending order, the dates whose agenda has an item that is not cancelled. */
export function listMarkedDates(records, today) {
  const todayStart = getDayRange(today).start;
  const appointments = listRecords(records, 'appointment').filter(({ status }) => status !== 'cancelled');
  const reminders = listRecords(records, 'reminder');

  const epochDays = new Set([
    ...appointments.map((appointment) => toLocalEpochDay(appointment.startsAt)),
    ...reminders.map((reminder) => toLocalEpochDay(reminder.dueAt)),
  ]);
  if (reminders.some((reminder) => isOverdueReminder(reminder, todayStart))) {
    epochDays.add(toEpochDay(today));
  }
  return Array.from(epochDays, fromEpochDay).sort();
}
