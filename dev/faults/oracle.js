import assert from 'node:assert/strict';

export const TRACKED_ENTITIES = ['contact', 'interaction'];
const TRACKED_FIELDS = ['name', 'phone', 'notes', 'text'];

const listTrackedFields = (payload) => TRACKED_FIELDS.filter((field) => field in payload);

/**
 * Records what users saved and what the server applied, and checks the final records against both. Every saved
 * value of a tracked field is unique, so a value identifies its edit. The oracle reads no clock: a value is
 * replaced when a user saves over it, and of concurrent values any one may remain.
 */
export function createOracle() {
  const savedValuesByRecordId = new Map();
  const deletedIds = new Set();
  const replacedValues = new Set();
  const appliedChangeIdsByValue = new Map();

  function assertField(record, field, savedValues) {
    const description = `${field} of record ${record.id}`;
    const candidates = savedValues.filter((value) => !replacedValues.has(value));
    const expectedValues = candidates.length > 0 ? candidates : [null];
    assert.ok(
      expectedValues.includes(record[field] ?? null),
      `${description} has a replaced or unsaved value`,
    );
    for (const value of candidates) {
      assert.equal(
        appliedChangeIdsByValue.get(value)?.size,
        1,
        `a saved ${description} must be applied once`,
      );
    }
  }

  return {
    /** `visibleRecord` is the record that the user saw before the edit. */
    recordSavedEdit({ op, payload }, visibleRecord) {
      if (op === 'create') {
        savedValuesByRecordId.set(payload.id, Object.fromEntries(TRACKED_FIELDS.map((field) => [field, []])));
      }
      if (op === 'delete') {
        deletedIds.add(payload.id);
      }
      for (const field of listTrackedFields(payload)) {
        savedValuesByRecordId.get(payload.id)[field].push(payload[field]);
        replacedValues.add(visibleRecord?.[field]);
      }
    },

    recordAppliedChange({ id, payload }) {
      for (const field of listTrackedFields(payload)) {
        const changeIds = appliedChangeIdsByValue.get(payload[field]) ?? new Set();
        appliedChangeIdsByValue.set(payload[field], changeIds.add(id));
      }
    },

    assertRecords(records) {
      const expectedIds = [...savedValuesByRecordId.keys()].filter((id) => !deletedIds.has(id));
      assert.deepEqual(records.map((record) => record.id).sort(), expectedIds.sort());
      for (const record of records) {
        TRACKED_FIELDS.forEach((field) =>
          assertField(record, field, savedValuesByRecordId.get(record.id)[field]),
        );
      }
    },
  };
}
