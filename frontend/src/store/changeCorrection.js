import isEqual from 'fast-deep-equal';

import { pickChangedFields } from '../domain/edits';

// The server validates each of these fields against another, so an edit of either one can correct it.
const RELATED_FIELDS = { expiresOn: 'receivedOn', receivedOn: 'expiresOn', qty: 'reason', reason: 'qty' };

const DELETED_CONTACT_FIELDS = { name: '-', type: 'client', followUpDays: 1 };

function filterFields(fields, shouldKeep) {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => shouldKeep(field)));
}

const countFields = (fields) => Object.keys(fields).length;

/** A create takes the later value of its rejected field. Other later values arrive in their own changes. */
function correctCreatePayload(payload, error, laterFields) {
  const isRejected = (field) =>
    !error.field || field === error.field || field === RELATED_FIELDS[error.field];
  const correctedFields = pickChangedFields(payload, filterFields(laterFields, isRejected));
  return countFields(correctedFields) > 0 ? { ...payload, ...correctedFields } : payload;
}

/** An update drops the fields that later changes set. */
function correctUpdatePayload(payload, laterFields) {
  const remainingPayload = filterFields(payload, (field) => field === 'id' || !(field in laterFields));
  if (countFields(remainingPayload) === countFields(payload)) {
    return payload;
  }
  return countFields(remainingPayload) > 1 ? remainingPayload : null;
}

/**
 * Sales and other records outlive their deleted contact, and the server accepts them only once it has that
 * contact's tombstone. A rejected create of a contact is therefore sent once more, with minimal valid fields.
 */
function correctDeletedPayload({ entity, op, payload }) {
  if (entity !== 'contact' || op !== 'create') {
    return null;
  }
  const minimalPayload = { id: payload.id, ...DELETED_CONTACT_FIELDS };
  return isEqual(payload, minimalPayload) ? null : minimalPayload;
}

/**
 * Returns what to send in place of the payload of `change`, which was rejected with `error`, given the
 * `laterChanges` of its record: the same object when they do not affect it, or null when nothing remains.
 */
export function correctPayload({ change, error }, laterChanges) {
  if (laterChanges.some(({ op }) => op === 'delete')) {
    return correctDeletedPayload(change);
  }
  if (error.code === 'not_found') {
    // The change is valid and waits for its record, so a delayed duplicate of it can still be applied.
    return change.payload;
  }
  const laterFields = Object.assign({}, ...laterChanges.map(({ payload }) => payload));
  return change.op === 'create'
    ? correctCreatePayload(change.payload, error, laterFields)
    : correctUpdatePayload(change.payload, laterFields);
}
