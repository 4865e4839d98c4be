import { toIsoString } from '../utils/dates';
import { buildSaveEdits, buildUpdate } from './edits';
import { getRecord } from './records';
import { buildEndSnoozeEdits } from './snooze';

export const OPEN_STATUS_BY_ENTITY = { appointment: 'scheduled', reminder: 'open' };

export const AGENDA_FIELDS_BY_ENTITY = {
  appointment: { textField: 'title', timeField: 'startsAt' },
  reminder: { textField: 'text', timeField: 'dueAt' },
};

function buildAgendaItemEdits(entity, submission) {
  const status = submission.original?.status ?? OPEN_STATUS_BY_ENTITY[entity];
  return buildSaveEdits(entity, { ...submission, fields: { status, ...submission.fields } });
}

/** Adds the open status to a `submission` that moves an item to a time after the instant `now`. */
export function reopenRescheduledItem(entity, submission, now) {
  const { original, fields } = submission;
  const { timeField } = AGENDA_FIELDS_BY_ENTITY[entity];
  const isRescheduled = fields[timeField] !== original?.[timeField] && fields[timeField] > toIsoString(now);
  if (!isRescheduled) {
    return submission;
  }
  return { ...submission, fields: { ...fields, status: OPEN_STATUS_BY_ENTITY[entity] } };
}

/** `submission.fields` is the output of appointmentSchema. Saving an appointment ends its contact's snooze. */
export function buildAppointmentEdits(records, submission, today) {
  const contact = getRecord(records, 'contact', submission.fields.contactId);
  return [...buildAgendaItemEdits('appointment', submission), ...buildEndSnoozeEdits(contact, today)];
}

/** `submission.fields` is the output of reminderSchema. */
export function buildReminderEdits(submission) {
  return buildAgendaItemEdits('reminder', submission);
}

/** @returns {{edits: object[], undoEdits: object[]}} */
export function buildStatusEdits(entity, record, status) {
  return {
    edits: [buildUpdate(entity, record.id, { status })],
    undoEdits: [buildUpdate(entity, record.id, { status: record.status })],
  };
}
