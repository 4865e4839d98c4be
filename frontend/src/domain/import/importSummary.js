const SUMMARY_ITEMS = [
  { name: 'addedContacts', entity: 'contact', ops: ['create'] },
  { name: 'updatedContacts', entity: 'contact', ops: ['update'] },
  { name: 'products', entity: 'product', ops: ['create', 'update'] },
  { name: 'lots', entity: 'stockLot', ops: ['create'] },
  { name: 'sales', entity: 'sale', ops: ['create'] },
  { name: 'partnerPoints', entity: 'partnerPoints', ops: ['create', 'update'] },
];

/** Counts the records that `edits` leave added or changed. Returns `{name, count}` items with a count above 0. */
export function summarizeEdits(edits) {
  const deletedIds = new Set(edits.filter(({ op }) => op === 'delete').map(({ payload }) => payload.id));
  const retainedEdits = edits.filter(({ payload }) => !deletedIds.has(payload.id));
  return SUMMARY_ITEMS.map(({ name, entity, ops }) => ({
    name,
    count: retainedEdits.filter((edit) => edit.entity === entity && ops.includes(edit.op)).length,
  })).filter(({ count }) => count > 0);
}
