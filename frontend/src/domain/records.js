/**
 * `records` is an immutable snapshot of one business: one table per entity.
 *
 * Every array that this module returns keeps its identity until one of its members changes. Functions that
 * are memoized on those arrays therefore recompute only what a change affected.
 */
import { groupBy } from '../utils/collections';

const NO_RECORDS = Object.freeze([]);

// An update copies each index. Ids are random, so this one has at most 4,096 keys with a few records each.
const getIdSuffix = (id) => id.slice(-3);

const groupByIdSuffix = (recordList) => groupBy(recordList, (record) => getIdSuffix(record.id));
const groupByContactId = (recordList) => groupBy(recordList, (record) => record.contactId);
const groupByOptionalContactId = (recordList) =>
  groupByContactId(recordList.filter((record) => record.contactId));
const groupByProductId = (recordList) => groupBy(recordList, (record) => record.productId);

function groupSalesByProductId(sales) {
  const groups = new Map();
  for (const sale of sales) {
    for (const { productId } of sale.lines) {
      const group = groups.get(productId);
      if (!group) {
        groups.set(productId, [sale]);
      } else if (group[group.length - 1] !== sale) {
        // A sale with two lines of one product is listed once.
        group.push(sale);
      }
    }
  }
  return groups;
}

const defineIndexes = (indexes) => ({ idSuffix: groupByIdSuffix, ...indexes });

/** For each entity, its indexes. An index function returns a Map from each key to its records. */
const INDEXES_BY_ENTITY = {
  business: defineIndexes(),
  member: defineIndexes(),
  contact: defineIndexes(),
  product: defineIndexes(),
  stockLot: defineIndexes({ productId: groupByProductId }),
  stockAdjustment: defineIndexes({ lotId: (adjustments) => groupBy(adjustments, ({ lotId }) => lotId) }),
  sale: defineIndexes({
    contactId: groupByContactId,
    productId: groupSalesByProductId,
    month: (sales) => groupBy(sales, ({ date }) => date.slice(0, 'YYYY-MM'.length)),
  }),
  payment: defineIndexes({ contactId: groupByContactId }),
  consumption: defineIndexes({ productId: groupByProductId }),
  interaction: defineIndexes({ contactId: groupByContactId }),
  appointment: defineIndexes({ contactId: groupByOptionalContactId }),
  reminder: defineIndexes({ contactId: groupByOptionalContactId }),
  partnerPoints: defineIndexes({ contactId: groupByContactId }),
  messageTemplate: defineIndexes(),
  chatMessage: defineIndexes(),
};

export const ENTITIES = Object.keys(INDEXES_BY_ENTITY);

/**
 * Returns a Map from each key to its records, which the caller must not modify. An index is built on first
 * use, because a cold start needs few of them.
 */
export function getIndex(records, entity, indexName) {
  const { recordList, indexes } = records[entity];
  indexes[indexName] ??= INDEXES_BY_ENTITY[entity][indexName](recordList);
  return indexes[indexName];
}

function updateTable(records, entity, nextRecordsById) {
  const removedRecords = [...nextRecordsById.keys()]
    .map((id) => getRecord(records, entity, id))
    .filter(Boolean);
  const addedRecords = [...nextRecordsById.values()].filter(Boolean);
  const removedRecordSet = new Set(removedRecords);
  const isRetained = (record) => !removedRecordSet.has(record);

  const indexes = {};
  for (const [indexName, groupRecords] of Object.entries(INDEXES_BY_ENTITY[entity])) {
    const groups = new Map(getIndex(records, entity, indexName));
    for (const key of groupRecords(removedRecords).keys()) {
      groups.set(key, groups.get(key).filter(isRetained));
    }
    for (const [key, addedGroup] of groupRecords(addedRecords)) {
      groups.set(key, (groups.get(key) ?? NO_RECORDS).concat(addedGroup));
    }
    indexes[indexName] = groups;
  }

  const { recordList } = records[entity];
  const retainedRecords = removedRecords.length > 0 ? recordList.filter(isRetained) : recordList;
  return { recordList: retainedRecords.concat(addedRecords), indexes };
}

/**
 * Builds a snapshot from lists of records, such as `{contact: [...], sale: [...]}`. Ids must be unique within
 * a list, and the caller must not modify the lists afterwards.
 */
export function createRecords(recordListsByEntity = {}) {
  return Object.fromEntries(
    ENTITIES.map((entity) => [entity, { recordList: recordListsByEntity[entity] ?? [], indexes: {} }]),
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
  for (const [entity, entityUpdates] of groupBy(updates, (update) => update.entity)) {
    const nextRecordsById = new Map(entityUpdates.map(({ id, record }) => [id, record]));
    nextRecords[entity] = updateTable(records, entity, nextRecordsById);
  }
  return nextRecords;
}

/** Returns undefined when `id` is absent, or its record does not exist or was deleted. */
export function getRecord(records, entity, id) {
  if (!id) {
    return undefined;
  }
  return listRecordsBy(records, entity, 'idSuffix', getIdSuffix(id)).find((record) => record.id === id);
}

/** Returns every record of `entity` in no defined order. The caller must not modify the array. */
export function listRecords(records, entity) {
  return records[entity].recordList;
}

/** Returns the records listed under `key` in no defined order. The caller must not modify the array. */
export function listRecordsBy(records, entity, indexName, key) {
  return getIndex(records, entity, indexName).get(key) ?? NO_RECORDS;
}

export function getBusiness(records) {
  return listRecords(records, 'business')[0];
}
