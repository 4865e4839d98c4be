/**
 * Decides how each number and date column is written. A `format` is a decimal separator for a number
 * column, and 'dayFirst' or 'monthFirst' for a date column.
 */
import { getDecimalSeparator } from '../../utils/numberInput';
import { getCellText } from './cellText';
import { listMappedFields } from './columnMapping';
import { parseDateCell, parseExpiryCell, parseMonthCell } from './dateCells';
import { parseNumberCell } from './numberCells';

const AMBIGUOUS_VALUES_PER_TYPO = 3;

function getDateOrder(localeTag) {
  const november22 = new Date(2000, 10, 22);
  const sample = new Intl.DateTimeFormat(localeTag, { month: 'numeric', day: 'numeric' }).format(november22);
  return sample.startsWith('11') ? 'monthFirst' : 'dayFirst';
}

const NUMBER = {
  name: 'number',
  formats: ['.', ','],
  getLocaleFormat: getDecimalSeparator,
  parse: parseNumberCell,
};
const DATE = {
  name: 'date',
  formats: ['dayFirst', 'monthFirst'],
  getLocaleFormat: getDateOrder,
  parse: parseDateCell,
};

const NOTATIONS_BY_FIELD_TYPE = {
  decimal: NUMBER,
  quantity: NUMBER,
  stockCount: NUMBER,
  daysPerUnit: NUMBER,
  followUpDays: NUMBER,
  pastDate: DATE,
  expiryDate: { ...DATE, parse: parseExpiryCell },
  month: { ...DATE, name: 'month', parse: parseMonthCell },
};

/** Reads `cell` in its column's `format`. A cell that is valid only in the other format is read in that one. */
export function parseFormattedCell(cell, fieldType, format) {
  const { formats, parse } = NOTATIONS_BY_FIELD_TYPE[fieldType];
  const otherFormat = formats.find((candidate) => candidate !== format);
  return parse(cell, format) ?? parse(cell, otherFormat);
}

function detectColumnFormat(distinctCells, notation, localeTag) {
  const decisiveFormats = [];
  const ambiguities = [];
  for (const cell of distinctCells) {
    const readings = notation.formats
      .map((format) => ({ format, value: notation.parse(cell, format) }))
      .filter(({ value }) => value !== null);
    if (readings.length === 1) {
      decisiveFormats.push(readings[0].format);
    } else if (readings.length === 2 && readings[0].value !== readings[1].value) {
      ambiguities.push({ notation: notation.name, text: getCellText(cell), readings });
    }
  }

  const localeFormat = notation.getLocaleFormat(localeTag);
  if (new Set(decisiveFormats).size !== 1) {
    return { format: localeFormat, ambiguity: ambiguities[0] };
  }
  const [format] = decisiveFormats;
  const isPossibleTypo =
    format !== localeFormat && ambiguities.length >= decisiveFormats.length * AMBIGUOUS_VALUES_PER_TYPO;
  return { format, ambiguity: isPossibleTypo ? ambiguities[0] : undefined };
}

/**
 * A value that is valid in only one format, such as 25/11/2026 or 12,50, decides its column. Without such a
 * value, or with values for both formats, the column takes the locale's format and is listed as ambiguous.
 * It is also listed when a few values, which could be typos, overrule the locale for many others.
 *
 * @returns {{formats: Record<string, string>, ambiguities: object[]}} `formats` is keyed by field name. An
 *   ambiguity is `{fieldName, notation, text, readings: [{format, value}]}`, for one example cell.
 */
export function detectColumnFormats({ kind, table, mapping, localeTag }) {
  const formats = {};
  const ambiguities = [];
  for (const field of listMappedFields(kind, mapping).filter(({ type }) => type in NOTATIONS_BY_FIELD_TYPE)) {
    const [columnIndex] = mapping[field.name];
    const distinctCells = new Set(table.rows.map((row) => row.cells[columnIndex]));
    const { format, ambiguity } = detectColumnFormat(
      distinctCells,
      NOTATIONS_BY_FIELD_TYPE[field.type],
      localeTag,
    );
    formats[field.name] = format;
    if (ambiguity) {
      ambiguities.push({ fieldName: field.name, ...ambiguity });
    }
  }
  return { formats, ambiguities };
}
