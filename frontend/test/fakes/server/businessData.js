import { ApiError } from '../../../src/services/api/ApiError';

const ENTITIES_BY_REFERENCE_FIELD = {
  contactId: 'contact',
  sponsorId: 'contact',
  productId: 'product',
  lotId: 'stockLot',
};
const FORBIDDEN_OPS_BY_ENTITY = {
  business: ['create', 'delete'],
  member: ['create', 'update', 'delete'],
  product: ['delete'],
};

/** One business's records on the fake server, with the real server's merge and cursor rules. */
export function createBusinessData({ getServerTime }) {
  let rows = new Map();
  let appliedChangeIds = new Set();
  let revision = 0;
  let epoch = 1;

  const getRow = (entity, id) => rows.get(`${entity}:${id}`);

  function writeRow(row) {
    revision += 1;
    rows.set(`${row.entity}:${row.payload.id}`, { ...row, revision });
  }

  /** Returns the name of a top-level field of `payload`, or undefined. */
  function findMissingReference(payload) {
    if (payload.lines?.some(findMissingReference)) {
      return 'lines';
    }
    const isMissing = ([field, entity]) => payload[field] && !getRow(entity, payload[field]);
    return Object.entries(ENTITIES_BY_REFERENCE_FIELD).find(isMissing)?.[0];
  }

  function validateChange({ entity, op, payload }) {
    if (FORBIDDEN_OPS_BY_ENTITY[entity]?.includes(op)) {
      return { code: 'forbidden' };
    }
    if (op !== 'create' && !getRow(entity, payload.id)) {
      return { code: 'not_found' };
    }
    const field = findMissingReference(payload);
    return field && { code: 'missing_reference', field };
  }

  function mergeChange({ entity, op, payload, editedAt: requestedAt }, user) {
    const [editedAt] = [requestedAt, getServerTime()].sort();
    const serverFields = { createdAt: editedAt, ...(entity === 'sale' && { createdBy: user.id }) };
    const row = getRow(entity, payload.id) ?? {
      entity,
      payload: serverFields,
      editedAt,
      authorEmail: user.email,
    };
    if (row.isDeleted) {
      return;
    }
    const newerFields = Object.keys(payload).filter(
      (field) => editedAt >= (row.fieldEditedAt?.[field] ?? ''),
    );
    const mapNewerFields = (getValue) =>
      Object.fromEntries(newerFields.map((field) => [field, getValue(field)]));
    writeRow({
      ...row,
      ...(editedAt >= row.editedAt && { editedAt, editedBy: user.email }),
      payload: { ...row.payload, ...mapNewerFields((field) => payload[field]) },
      fieldEditedAt: { ...row.fieldEditedAt, ...mapNewerFields(() => editedAt) },
      isDeleted: op === 'delete',
    });
  }

  function toPulledChange({ entity, payload, editedAt, editedBy, isDeleted }) {
    return isDeleted
      ? { entity, op: 'delete', payload: { id: payload.id }, editedAt, editedBy }
      : { entity, op: 'upsert', payload, editedAt, editedBy };
  }

  return {
    mergeChange,

    photoBytesById: new Map(),

    getCursor: () => `${epoch}.${revision}`,

    /** Stores an in-memory record as it is, without validation. */
    seedRecord(entity, { editedAt, editedBy, ...payload }, user) {
      writeRow({ entity, payload, editedAt, editedBy, authorEmail: user.email });
    },

    listRecords: (entity) =>
      [...rows.values()]
        .filter((row) => row.entity === entity && !row.isDeleted)
        .map(({ payload, editedAt, editedBy }) => ({ ...payload, editedAt, editedBy })),

    pushChange(change, user, findRejection) {
      if (!appliedChangeIds.has(change.id)) {
        const error = findRejection(change) || validateChange(change);
        if (error) {
          return { id: change.id, status: 'rejected', error: { message: error.code, ...error } };
        }
        mergeChange(change, user);
        appliedChangeIds.add(change.id);
      }
      return { id: change.id, status: 'applied' };
    },

    pullPage({ since, user, pageSize }) {
      const [sinceEpoch, sinceRevision] = (since ?? `${epoch}.0`).split('.').map(Number);
      if (sinceEpoch !== epoch) {
        throw new ApiError({ code: 'stale_cursor' });
      }
      const newerRows = [...rows.values()]
        .filter((row) => row.revision > sinceRevision)
        .filter((row) => row.entity !== 'chatMessage' || row.authorEmail === user.email)
        .sort((left, right) => left.revision - right.revision);
      const pageRows = newerRows.slice(0, pageSize);
      const hasMore = newerRows.length > pageSize;
      const cursor = `${epoch}.${hasMore ? pageRows.at(-1).revision : revision}`;
      return { changes: pageRows.map(toPulledChange), cursor, hasMore };
    },

    /** Returns a function that restores the present state under a new epoch. */
    createBackup() {
      const backup = { rows: new Map(rows), appliedChangeIds: new Set(appliedChangeIds), revision };
      return () => {
        ({ rows, appliedChangeIds, revision } = backup);
        epoch += 1;
      };
    },
  };
}
