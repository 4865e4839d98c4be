/** Prints what the app's importer reads from a file, before the rows are matched to existing records. */
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { detectColumnFormats } from 'frontend/src/domain/import/columnFormats';
import { IMPORT_KINDS } from 'frontend/src/domain/import/importFields';
import { createRowReader } from 'frontend/src/domain/import/rowReader';
import { readTables } from 'frontend/src/services/spreadsheets/readTables';
import { toLocalDate } from 'frontend/src/utils/dates';

const USAGE = `usage: npm run -s import:preview -- <${IMPORT_KINDS.join('|')}> <file> [--locale <tag>]`;

const PRINTED_FIELDS_BY_KIND = {
  contacts: ['name', 'phone', 'type', 'notes'],
  products: ['name', 'sku', 'price', 'cost', 'points', 'daysPerUnit', 'quantity', 'expiresOn'],
  sales: ['date', 'contactName', 'productName', 'qty', 'unitPrice', 'unitCost', 'points'],
  partners: ['name', 'phone', 'sponsorName', 'rank', 'points'],
};

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { locale: { type: 'string', default: 'en-US' } },
  });
  const [kind, filePath] = positionals;
  if (positionals.length !== 2 || !IMPORT_KINDS.includes(kind)) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package's directory, and passes the caller's in INIT_CWD.
  return { kind, filePath: path.resolve(process.env.INIT_CWD ?? '', filePath), localeTag: values.locale };
}

async function printPreview() {
  const { kind, filePath, localeTag } = parseArguments();
  const { size } = await stat(filePath);
  const [table] = await readTables(kind, { size, readBytes: () => readFile(filePath) });
  const mapping = table.suggestedMapping;
  const { formats, ambiguities } = detectColumnFormats({ kind, table, mapping, localeTag });
  const countryCode = new Intl.Locale(localeTag).maximize().region;
  const today = toLocalDate(Date.now());
  const rows = table.rows.map(createRowReader({ kind, table, mapping, formats, countryCode, today }));

  for (const { fieldName, text, readings } of ambiguities) {
    const { value } = readings.find(({ format }) => format === formats[fieldName]);
    console.warn(`${fieldName} is ambiguous: --locale ${localeTag} reads "${text}" as ${value}`);
  }
  const pickPrintedFields = ({ values }) =>
    Object.fromEntries(PRINTED_FIELDS_BY_KIND[kind].map((fieldName) => [fieldName, values[fieldName]]));
  const preview = {
    rows: rows.filter((row) => !row.error).map(pickPrintedFields),
    errors: rows
      .filter((row) => row.error)
      .map(({ rowNumber, error }) => ({ rowNumber, field: error.field, code: error.code })),
  };
  console.log(JSON.stringify(preview, null, 2));
}

printPreview().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
