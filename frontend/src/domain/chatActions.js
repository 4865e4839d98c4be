/**
 * The record of a confirmed action has the id of its chat message, and `proposedAction.type` as its entity.
 * Two devices that confirm one message therefore write the same record.
 */
import { buildAppointmentEdits, buildReminderEdits } from './agendaEdits';
import { buildActionDraft } from './chatActionDraft';
import { buildUpdate } from './edits';
import { getRecord } from './records';
import { parseSaleDraft } from './saleDraft';
import { buildSaleEdits } from './saleEdits';
import { createSaleLine } from './sales';
import { computeTotals } from './saleTotals';
import { listStockShortages } from './stock';
import { appointmentSchema, reminderSchema } from './validation/agendaSchemas';

const AGENDA_SCHEMAS = { appointment: appointmentSchema, reminder: reminderSchema };

const EDIT_BUILDERS = {
  sale: buildSaleEdits,
  appointment: buildAppointmentEdits,
  reminder: (_records, submission) => buildReminderEdits(submission),
};

const CONTACT_REQUIRED_ISSUE = { path: ['contactId'], message: 'selectionRequired' };

export function findActionRecord(records, message) {
  return getRecord(records, message.proposedAction.type, message.id);
}

/**
 * A saved record takes precedence over `actionStatus`, which another device may have set to 'discarded'.
 *
 * @returns {'proposed' | 'confirmed' | 'discarded' | 'deleted'}
 */
export function getActionState(records, message) {
  if (findActionRecord(records, message)) {
    return 'confirmed';
  }
  return message.actionStatus === 'confirmed' ? 'deleted' : (message.actionStatus ?? 'proposed');
}

export function buildActionStatusEdits(message, actionStatus) {
  return [buildUpdate('chatMessage', message.id, { actionStatus })];
}

export function buildSelectionEdits({ id, proposedAction }, fieldName, value) {
  const selections = { ...proposedAction.selections, [fieldName]: value };
  return [buildUpdate('chatMessage', id, { proposedAction: { ...proposedAction, selections } })];
}

/**
 * Returns the lines, totals and stock shortages of a sale `draft`. A line without a product is null in `lines`,
 * and `totals` is null while there is such a line.
 */
export function previewSaleDraft(records, draft, today) {
  const lines = draft.lines.map(
    (line) => line.productId && createSaleLine(getRecord(records, 'product', line.productId), line),
  );
  return {
    lines,
    totals: lines.every(Boolean) ? computeTotals(lines) : null,
    shortages: listStockShortages(records, { lines: lines.filter(Boolean), deductsStock: true }, today),
  };
}

/** The forms' contact is optional, but a matched contact is left out only when the user chooses that. */
function parseAgendaDraft(action, draft) {
  const { data, error } = AGENDA_SCHEMAS[action.type].safeParse(draft);
  const issues = error?.issues ?? [];
  const isContactUnresolved =
    action.contactIds.length > 0 && draft.contactId === null && action.selections?.contactId !== null;
  return { fields: data, issues: isContactUnresolved ? [CONTACT_REQUIRED_ISSUE, ...issues] : issues };
}

/** Keeps the first issue of each field. All issues under `lines.<index>` belong to that line's field. */
function getErrorsByFieldName(issues) {
  const errors = {};
  for (const { path, message } of issues) {
    errors[path.slice(0, 2).join('.')] ??= message;
  }
  return errors;
}

/**
 * Validates the action of `message` with the schema of its form.
 *
 * @param {{localeTag: string, today: string, generateId: () => string}} options
 * @returns {{errors: Object<string, string>, submission?: object, edits?: object[]}} `errors` has a validation
 *   message per field name. When it is empty, `edits` saves the record and confirms the message.
 */
export function parseAction(records, message, options) {
  const action = message.proposedAction;
  const draft = buildActionDraft(records, action);
  const { fields, issues } =
    action.type === 'sale' ? parseSaleDraft(records, draft, options) : parseAgendaDraft(action, draft);
  if (issues.length > 0) {
    return { errors: getErrorsByFieldName(issues) };
  }

  const submission = { id: message.id, fields };
  const recordEdits = EDIT_BUILDERS[action.type](records, submission, options.today);
  return { errors: {}, submission, edits: [...recordEdits, ...buildActionStatusEdits(message, 'confirmed')] };
}
