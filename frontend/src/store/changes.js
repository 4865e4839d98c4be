/** A change is an edit with an idempotency key and a timestamp: `{id, entity, op, payload, editedAt}`. */
import { ENTITIES } from '../domain/records';

const OPERATIONS = ['create', 'update', 'delete'];

function assertValidEdit({ entity, op, payload }) {
  if (!ENTITIES.includes(entity)) {
    throw new TypeError(`entity must be one of ${ENTITIES.join(', ')}, got ${entity}`);
  }
  if (!OPERATIONS.includes(op)) {
    throw new TypeError(`op must be one of ${OPERATIONS.join(', ')}, got ${op}`);
  }
  if (typeof payload?.id !== 'string') {
    throw new TypeError(`payload.id must be a string, got ${payload?.id}`);
  }
}

/** Returns `record` after `change`, or null when the result is no record. `record` may be null. */
export function applyChange(record, { op, payload, editedAt }, editedBy) {
  if (op === 'delete' || (op === 'update' && !record)) {
    return null;
  }
  const nextRecord = { createdAt: editedAt, ...record, ...payload };
  const isLatestEdit = !record || editedAt >= record.editedAt;
  return isLatestEdit ? { ...nextRecord, editedAt, editedBy } : nextRecord;
}

/**
 * Returns the change for `edit`. Its `editedAt` is later than that of the record that `findRecord` returns,
 * so an edit wins over every version that the user has seen, whatever the device's clock says.
 */
export function buildChange(edit, { id, serverNowMs, findRecord }) {
  assertValidEdit(edit);
  const { entity, op, payload } = edit;
  const record = findRecord(entity, payload.id);
  const editedAtMs = record ? Math.max(serverNowMs, Date.parse(record.editedAt) + 1) : serverNowMs;
  // The JSON copy makes memory equal to what a restart reads: it drops undefined values.
  const storedPayload = JSON.parse(JSON.stringify(payload));
  return { id, entity, op, payload: storedPayload, editedAt: new Date(editedAtMs).toISOString() };
}

/** Returns true when `change` edits, or has a field that refers to, a record in the Set `recordIds`. */
export function refersToAny({ payload }, recordIds) {
  const values = [payload].concat(payload.lines ?? []).flatMap(Object.values);
  return values.some((value) => recordIds.has(value));
}
