/** Runs the importer without screens, with its automatic choices. */
import { detectColumnFormats } from '../src/domain/import/columnFormats';
import { planImport } from '../src/domain/import/importPlan';
import { createRowReader } from '../src/domain/import/rowReader';
import { listPossibleTotalFields } from '../src/domain/import/rowTotalColumns';
import { getRecord, updateRecords } from '../src/domain/records';
import { readTables } from '../src/services/spreadsheets/readTables';
import { applyChange } from '../src/store/changes';
import { generateTestId } from './factories';
import { buildPickedFile } from './fakes/filePicker';

export const TODAY = '2027-03-10';
export const NOW = '2027-03-10T12:00:00.000Z';

export function applyEdits(records, edits) {
  return edits.reduce((current, edit) => {
    const { entity, payload } = edit;
    const record = applyChange(
      getRecord(current, entity, payload.id),
      { ...edit, editedAt: NOW },
      'rosa@example.com',
    );
    return updateRecords(current, [{ entity, id: payload.id, record }]);
  }, records);
}

/** `content` is UTF-8 text or bytes. `values` holds the valid rows, and `errors` the others. */
export async function readImportFile(kind, content, localeTag = 'en-US') {
  const [table] = await readTables(kind, buildPickedFile('file', content));
  const mapping = table.suggestedMapping;
  const { formats, ambiguities } = detectColumnFormats({ kind, table, mapping, localeTag });
  const countryCode = new Intl.Locale(localeTag).region;
  const rows = table.rows.map(createRowReader({ kind, table, mapping, formats, countryCode, today: TODAY }));
  return {
    table,
    rows,
    ambiguities,
    values: rows.filter(({ error }) => !error).map(({ values }) => values),
    errors: rows.filter(({ error }) => error).map(({ rowNumber, error }) => ({ rowNumber, ...error })),
  };
}

/** Returns the plan, the status of each row in file order, and the `records` after the import. */
export async function importFile(records, kind, content, options) {
  const { table, rows } = await readImportFile(kind, content);
  const plan = planImport(kind, rows, {
    records,
    today: TODAY,
    generateId: generateTestId,
    contactType: 'client',
    month: '2027-03',
    possibleTotalFields: listPossibleTotalFields(kind, table.headers, table.suggestedMapping),
    ...options,
  });
  const outcomes = Object.values(plan.outcomesByStatus)
    .flat()
    .sort((left, right) => left.rowNumber - right.rowNumber);
  return {
    ...plan,
    outcomes,
    statuses: outcomes.map(({ status }) => status),
    records: applyEdits(records, plan.edits),
  };
}
