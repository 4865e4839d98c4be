import { weakMapMemoize } from 'reselect';

import { countDaysInMonth, fromEpochDay, getMonth, parseDateText } from '../../utils/dates';
import { normalizeSearchText } from '../../utils/searchText';
import { getCellText } from './cellText';
import { CELL_CACHE_OPTIONS } from './importLimits';

// Excel counts days from 1899-12-30. The pattern covers 1982 to 2091, so other numbers are not read as dates.
const EXCEL_SERIAL_PATTERN = /^([3-6]\d{4})([.,]\d+)?$/;
const EXCEL_SERIAL_OF_UNIX_EPOCH = 25569;

const TIME_SUFFIX = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/g;
const CONNECTING_WORDS = /\b(de|del|of|at)\b/g;

const NUMERIC_FORMATS_BY_ORDER = {
  dayFirst: ['DD MM YYYY', 'YYYY MM DD', 'DD MM YY', 'YYYYMMDD'],
  monthFirst: ['MM DD YYYY', 'YYYY MM DD', 'MM DD YY', 'YYYYMMDD'],
};
const NAMED_MONTH_FORMATS = ['MMM', 'MMMM'].flatMap((month) => [
  `DD ${month} YYYY`,
  `${month} DD YYYY`,
  `DD ${month} YY`,
  `${month} DD YY`,
  `YYYY ${month} DD`,
]);
const MONTH_FORMATS = ['YYYY MM', 'MM YYYY', 'MMM YYYY', 'MMMM YYYY'];
// Excel shows a month as Mar-28. In a title, those digits are more likely to be a day.
const MONTH_CELL_FORMATS = [...MONTH_FORMATS, 'MM YY', 'MMM YY', 'MMMM YY'];

/** Reduces a date to zero-padded tokens: 'Wed, 9th of Dec. 2026 10:30' becomes '09 dec 2026'. */
function simplifyDateText(text) {
  return normalizeSearchText(text)
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(CONNECTING_WORDS, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b\d\b/g, '0$&')
    .trim();
}

function parseInEitherLanguage(text, formats) {
  return parseDateText(text, formats, 'en') ?? parseDateText(text, formats, 'es');
}

// A column of timestamps has a different text in every row, but few different dates.
const parseDateTokens = weakMapMemoize(
  (tokens, order) =>
    /[a-z]/.test(tokens)
      ? parseInEitherLanguage(tokens, NAMED_MONTH_FORMATS)
      : parseDateText(tokens, NUMERIC_FORMATS_BY_ORDER[order], 'en'),
  CELL_CACHE_OPTIONS,
);

/**
 * Returns the cell as a date, or null when it is not a date in this `order`. A time of day is ignored.
 *
 * @param {'dayFirst' | 'monthFirst'} order
 */
export function parseDateCell(cell, order) {
  const text = getCellText(cell);
  const serialMatch = EXCEL_SERIAL_PATTERN.exec(text);
  if (serialMatch) {
    return fromEpochDay(Number(serialMatch[1]) - EXCEL_SERIAL_OF_UNIX_EPOCH);
  }
  return parseDateTokens(simplifyDateText(text), order);
}

function parseMonthText(text, formats) {
  const firstDate = parseInEitherLanguage(simplifyDateText(text), formats);
  return firstDate && getMonth(firstDate);
}

/** Returns the month of a cell that holds a month or a date, or null. */
export function parseMonthCell(cell, order) {
  const date = parseDateCell(cell, order);
  return date ? getMonth(date) : parseMonthText(getCellText(cell), MONTH_CELL_FORMATS);
}

/** Like parseDateCell, but a month alone, as printed on packaging, means its last day. */
export function parseExpiryCell(cell, order) {
  const month = parseMonthText(getCellText(cell), MONTH_CELL_FORMATS);
  return month ? `${month}-${countDaysInMonth(month)}` : parseDateCell(cell, order);
}

/** Returns the month that a report's title names, as in 'Volumen de diciembre de 2026', or null. */
export function findMonthInTitle(title) {
  const tokens = simplifyDateText(title).split(' ');
  for (const [index, token] of tokens.entries()) {
    // A month that follows a number belongs to a full date, which is usually the day of printing.
    const isPartOfDate = /^\d+$/.test(tokens[index - 1]) || /^\d+$/.test(tokens[index + 2]);
    const month = isPartOfDate ? null : parseMonthText(`${token} ${tokens[index + 1]}`, MONTH_FORMATS);
    if (month) {
      return month;
    }
  }
  return null;
}
