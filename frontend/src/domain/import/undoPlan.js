import { groupBy } from '../../utils/collections';
import { toIsoString, toLocalDate } from '../../utils/dates';
import { buildDelete, buildUpdate, pickChangedFields } from '../edits';
import { getRecord, listRecords, updateRecords } from '../records';
import { getProductStock } from '../stock';
import { isContactReferenced, isProductReferenced } from './references';

// Sync rewrites these, so they say nothing about whether a user edited the record.
const METADATA_FIELDS = ['businessId', 'createdAt', 'createdBy', 'editedAt', 'editedBy'];

// A record is considered after everything that can refer to it.
const ENTITY_ORDER = ['sale', 'partnerPoints', 'stockLot', 'contact', 'product'];

function isEditedSince({ op, payload }, record) {
  const changedFields = {
    ...pickChangedFields(record, payload),
    ...(op === 'create' ? pickChangedFields(payload, record) : {}),
  };
  return Object.keys(changedFields).some((field) => !METADATA_FIELDS.includes(field));
}

function hasDeductions(records, lot, today) {
  const { lots } = getProductStock(records, getRecord(records, 'product', lot.productId), today);
  return lots.some((status) => status.lot.id === lot.id && !status.isDeletable);
}

function isReferenced(records, { entity, op, payload }, today) {
  switch (entity) {
    case 'stockLot':
      return hasDeductions(records, payload, today);
    case 'contact':
      return op === 'create' && isContactReferenced(records, payload.id);
    case 'product':
      return isProductReferenced(records, payload.id);
    default:
      return false;
  }
}

/** Removes from `contactEdits` the edits of each sponsor that a remaining sponsor link leads to. */
function excludeSponsors(records, contactEdits) {
  const editsById = new Map(contactEdits.map((edit) => [edit.payload.id, edit]));
  const becamePartner = (id) => editsById.get(id)?.payload.type === 'partner';
  for (const contact of listRecords(records, 'contact').filter(({ id }) => !editsById.has(id))) {
    let { sponsorId } = contact;
    while (becamePartner(sponsorId)) {
      editsById.delete(sponsorId);
      sponsorId = getRecord(records, 'contact', sponsorId).sponsorId;
    }
  }
  return [...editsById.values()];
}

function buildInverseEdit({ entity, op, payload: { id, ...fields } }, recordsBefore, now) {
  if (op === 'update') {
    const original = getRecord(recordsBefore, entity, id);
    return buildUpdate(
      entity,
      id,
      Object.fromEntries(Object.keys(fields).map((field) => [field, original[field] ?? null])),
    );
  }
  // Products are never deleted, because another device may have sold one offline.
  return entity === 'product'
    ? buildUpdate(entity, id, { archivedAt: toIsoString(now) })
    : buildDelete(entity, id);
}

/**
 * Returns the edits that revert an import. A record that was edited or referenced since is kept.
 *
 * @param {object[]} savedEdits The edits of the import that were saved.
 * @param {{recordsBefore: object, records: object, now: number}} state `recordsBefore` is the snapshot that
 *   the import was planned against.
 * @returns {{edits: object[], retainedCount: number}}
 */
export function planUndo(savedEdits, { recordsBefore, records, now }) {
  const today = toLocalDate(now);
  const findRecord = ({ entity, payload }) => getRecord(records, entity, payload.id);
  const liveEdits = savedEdits.filter(findRecord);
  const editsByEntity = groupBy(liveEdits, ({ entity }) => entity);
  let remainingRecords = records;
  let edits = [];

  for (const entity of ENTITY_ORDER) {
    const isUnused = (edit) =>
      !isEditedSince(edit, findRecord(edit)) && !isReferenced(remainingRecords, edit, today);
    const unusedEdits = (editsByEntity.get(entity) ?? []).filter(isUnused);
    const revertibleEdits = entity === 'contact' ? excludeSponsors(records, unusedEdits) : unusedEdits;
    const inverseEdits = revertibleEdits.map((edit) => buildInverseEdit(edit, recordsBefore, now));
    const removals = inverseEdits
      .filter(({ op }) => op === 'delete')
      .map(({ payload }) => ({ entity, id: payload.id, record: null }));
    remainingRecords = updateRecords(remainingRecords, removals);
    edits = edits.concat(inverseEdits);
  }
  return { edits, retainedCount: liveEdits.length - edits.length };
}
