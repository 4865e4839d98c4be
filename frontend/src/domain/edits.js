/** An edit is `{entity, op, payload}`. The store turns a list of edits into queued changes. */
import isEqual from 'fast-deep-equal';

export function buildCreate(entity, payload) {
  return { entity, op: 'create', payload };
}

/** `fields` holds only the changed fields; null clears one. */
export function buildUpdate(entity, id, fields) {
  return { entity, op: 'update', payload: { id, ...fields } };
}

export function buildDelete(entity, id) {
  return { entity, op: 'delete', payload: { id } };
}

/** Returns the fields of `after` that differ from `before`. An absent field equals null. */
export function pickChangedFields(before, after) {
  const isChanged = ([field, value]) => !isEqual(before[field] ?? null, value ?? null);
  return Object.fromEntries(Object.entries(after).filter(isChanged));
}

/**
 * Returns the edits that save a form: a create when `original` is undefined, otherwise an update of the
 * changed fields, or nothing. `original` is the record as the form first showed it, so that a field which a
 * co-owner changed in the meantime is not written back.
 */
export function buildSaveEdits(entity, { id, original, fields }) {
  if (!original) {
    return [buildCreate(entity, { id, ...fields })];
  }
  const changedFields = pickChangedFields(original, fields);
  return Object.keys(changedFields).length > 0 ? [buildUpdate(entity, id, changedFields)] : [];
}
