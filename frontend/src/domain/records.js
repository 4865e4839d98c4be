/**
 * `records` is an immutable snapshot of one business: one table per entity.
 *
 * Every array that this module returns keeps its identity until one of its members changes. Functions that
 * are memoized on those arrays therefore recompute only what a change affected.
 */
import { weakMapMemoize } from 'reselect';

const NO_RECORDS = Object.freeze([]);

const listContactKeys = (record) => (record.contactId ? [record.contactId] : []);
const listProductKeys = (record) => [record.productId];

/** For each entity, its indexes. An index function returns the keys under which a record is listed. */
const INDEXES_BY_ENTITY = {
  business: {},
  member: {},
  contact: {},
  product: {},
  stockLot: { productId: listProductKeys },
  stockAdjustment: { lotId: (adjustment) => [adjustment.lotId] },
  sale: {
    contactId: listContactKeys,
    productId: (sale) => sale.lines.map((line) => line.productId),
    month: (sale) => [sale.date.slice(0, 'YYYY-MM'.length)],
  },
  payment: { contactId: listContactKeys },
  consumption: { productId: listProductKeys },
  interaction: { contactId: listContactKeys },
  appointment: { contactId: listContactKeys },
  reminder: { contactId: listContactKeys },
  partnerPoints: { contactId: listContactKeys },
  messageTemplate: {},
  chatMessage: {},
};

export const ENTITIES = Object.keys(INDEXES_BY_ENTITY);

function groupRecords(recordList, listKeys) {
  const groups = new Map();
  for (const record of recordList) {
    for (const key of listKeys(record)) {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [record]);
      } else if (group[group.length - 1] !== record) {
        // A sale with two lines of one product yields that key twice and is listed once.
        group.push(record);
      }
    }
  }
  return groups;
}

function createTable(entity, recordList) {
  const recordsById = new Map();
  for (const record of recordList) {
    recordsById.set(record.id, record);
  }
  const indexes = {};
  for (const [indexName, listKeys] of Object.entries(INDEXES_BY_ENTITY[entity])) {
    indexes[indexName] = groupRecords(recordList, listKeys);
  }
  return { recordsById, indexes };
}

function updateIndex(groups, listKeys, removedRecords, addedRecords) {
  const nextGroups = new Map(groups);
  const removedRecordSet = new Set(removedRecords);
  const isRetained = (record) => !removedRecordSet.has(record);
  for (const key of new Set(removedRecords.flatMap(listKeys))) {
    nextGroups.set(key, groups.get(key).filter(isRetained));
  }
  for (const [key, addedGroup] of groupRecords(addedRecords, listKeys)) {
    nextGroups.set(key, (nextGroups.get(key) ?? NO_RECORDS).concat(addedGroup));
  }
  return nextGroups;
}

function updateTable(entity, table, nextRecordsById) {
  const recordsById = new Map(table.recordsById);
  const removedRecords = [];
  const addedRecords = [];
  for (const [id, record] of nextRecordsById) {
    if (recordsById.has(id)) {
      removedRecords.push(recordsById.get(id));
    }
    if (record) {
      recordsById.set(id, record);
      addedRecords.push(record);
    } else {
      recordsById.delete(id);
    }
  }
  const indexes = {};
  for (const [indexName, listKeys] of Object.entries(INDEXES_BY_ENTITY[entity])) {
    indexes[indexName] = updateIndex(table.indexes[indexName], listKeys, removedRecords, addedRecords);
  }
  return { recordsById, indexes };
}

/** Builds a snapshot from lists of records, such as `{contact: [...], sale: [...]}`. */
export function createRecords(recordListsByEntity = {}) {
  return Object.fromEntries(
    ENTITIES.map((entity) => [entity, createTable(entity, recordListsByEntity[entity] ?? NO_RECORDS)]),
  );
}

/**
 * Returns a snapshot with `updates` applied. An update is `{entity, id, record}`; a null `record` removes it.
 * Of several updates to one record, the last applies.
 */
export function updateRecords(records, updates) {
  if (updates.length === 0) {
    return records;
  }
  const nextRecords = { ...records };
  for (const [entity, entityUpdates] of groupRecords(updates, (update) => [update.entity])) {
    const nextRecordsById = new Map(entityUpdates.map(({ id, record }) => [id, record]));
    nextRecords[entity] = updateTable(entity, records[entity], nextRecordsById);
  }
  return nextRecords;
}

/** Returns undefined when the record does not exist or was deleted. */
export function getRecord(records, entity, id) {
  return records[entity].recordsById.get(id);
}

const listTableRecords = weakMapMemoize((table) => Array.from(table.recordsById.values()));

/** Returns every record of `entity` in no defined order. The caller must not modify the array. */
export function listRecords(records, entity) {
  return listTableRecords(records[entity]);
}

/** Returns the records listed under `key` in no defined order. The caller must not modify the array. */
export function listRecordsBy(records, entity, indexName, key) {
  return records[entity].indexes[indexName].get(key) ?? NO_RECORDS;
}

export function getBusiness(records) {
  return listRecords(records, 'business')[0];
}
