/**
 * Calendar arithmetic in the device's time zone.
 *
 * - A `date` is 'YYYY-MM-DD', a `month` is 'YYYY-MM' and a `time` is 'HH:mm'.
 * - An `instant` is an ISO 8601 string or epoch milliseconds.
 * - An `epochDay` is a date as the number of days since 1970-01-01. Loops over all records use epoch days,
 *   because a moment per record is 15 to 40 times slower on Hermes.
 */
import moment from 'moment';
import 'moment/locale/es';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';
const TIME_FORMAT = 'HH:mm';
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const JANUARY_SAMPLE_MS = Date.parse('2027-01-15');
const JULY_SAMPLE_MS = Date.parse('2027-07-15');

// Importing a locale also makes it moment's default.
moment.locale('en');

/** Returns a value that changes with the device's time zone, for caches of results that hold local dates. */
export function getTimeZoneKey() {
  return `${new Date(JANUARY_SAMPLE_MS).getTimezoneOffset()}/${new Date(JULY_SAMPLE_MS).getTimezoneOffset()}`;
}

export function toEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

export function toLocalEpochDay(instant) {
  const dateTime = new Date(instant);
  return Math.floor((dateTime.getTime() - dateTime.getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

export function toLocalDate(instant) {
  return fromEpochDay(toLocalEpochDay(instant));
}

export function toLocalTime(instant) {
  // Parsing the string is most of a moment's cost.
  return moment(new Date(instant)).format(TIME_FORMAT);
}

/** Returns the UTC ISO string of a local `date` and `time`. A time skipped by daylight saving moves forward. */
export function toInstant(date, time) {
  return moment(`${date}T${time}`).toISOString();
}

/** Returns `instant` in the UTC format that records store, in which string order is chronological order. */
export function toIsoString(instant) {
  return new Date(instant).toISOString();
}

/** Returns the ISO strings that bound a local `date`: `start` is inclusive and `end` is exclusive. */
export function getDayRange(date) {
  return { start: toInstant(date, '00:00'), end: toInstant(addDays(date, 1), '00:00') };
}

export function addMinutes(instant, minuteCount) {
  return toIsoString(new Date(instant).getTime() + minuteCount * MINUTE_MS);
}

export function addDays(date, dayCount) {
  return moment(date, DATE_FORMAT).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month, monthCount) {
  return moment(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** Returns `monthCount` consecutive months, oldest first. */
export function listMonthsEndingAt(lastMonth, monthCount) {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, index + 1 - monthCount));
}

/** Clamps to the end of a shorter month: 2027-01-31 plus 1 month is 2027-02-28. */
export function addMonthsToDate(date, monthCount) {
  return moment(date, DATE_FORMAT).add(monthCount, 'months').format(DATE_FORMAT);
}

/** The result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

export function getMonth(date) {
  return date.slice(0, MONTH_FORMAT.length);
}

export function countDaysInMonth(month) {
  return moment(month, MONTH_FORMAT).daysInMonth();
}

/**
 * Parses `text` strictly.
 *
 * @param {string} text
 * @param {string[]} formats moment format strings; an earlier format wins a tie.
 * @param {'en' | 'es'} language The language of month names.
 * @returns {string | null} The date, or null when no format matches.
 */
export function parseDateText(text, formats, language) {
  const parsed = moment(text, formats, language, true);
  return parsed.isValid() ? parsed.format(DATE_FORMAT) : null;
}
