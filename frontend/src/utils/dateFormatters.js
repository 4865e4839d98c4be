import { countDaysBetween, toLocalDate, toLocalTime } from './dates';
import { capitalizeText } from './text';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const getYear = (date) => date.slice(0, 'YYYY'.length);

/**
 * Returns functions that format dates, months, times and instants for display. Spanish month and weekday
 * names are lowercase; `capitalizeText` prepares them for the start of a line.
 */
export function createDateFormatters({ localeTag, today, t }) {
  // The inputs are already local. Reading and writing them as UTC applies no offset.
  function createFormatter(options) {
    const format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    return (date, time = '00:00') => format.format(new Date(`${date}T${time}Z`));
  }

  /** The formatter adds the year to a date outside the current year. */
  function createDayFormatter(options) {
    const formatWithoutYear = createFormatter(options);
    const formatWithYear = createFormatter({ ...options, year: 'numeric' });
    return (date) => (getYear(date) === getYear(today) ? formatWithoutYear(date) : formatWithYear(date));
  }

  function createMonthFormatter(options) {
    const formatDate = createFormatter(options);
    return (month) => formatDate(`${month}-01`);
  }

  const formatShortDate = createDayFormatter({ month: 'short', day: 'numeric' });
  const formatLongDate = createDayFormatter({ month: 'long', day: 'numeric' });
  const formatFullDate = createDayFormatter({ weekday: 'long', month: 'long', day: 'numeric' });
  const formatDateWithYear = createFormatter({ month: 'long', day: 'numeric', year: 'numeric' });
  const formatWeekday = createFormatter({ weekday: 'long' });
  const formatShortWeekday = createFormatter({ weekday: 'short' });
  const formatTimeOnDate = createFormatter({ hour: 'numeric', minute: '2-digit' });
  const formatTime = (time) => formatTimeOnDate(today, time);

  return {
    /** Mar 10 */
    formatShortDate,
    /** March 10 */
    formatLongDate,
    /** March 10, 2027 */
    formatDateWithYear: (date) => formatDateWithYear(date),
    /** Wednesday, March 10 */
    formatFullDate: (date) => capitalizeText(formatFullDate(date)),
    /** Today, March 10; only the date when it is more than a day away */
    formatDay(date) {
      const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      return relativeDayKey ? `${t(relativeDayKey)}, ${formatLongDate(date)}` : formatLongDate(date);
    },
    /** Wednesday */
    formatWeekday: (date) => formatWeekday(date),
    /** Wed */
    formatShortWeekday: (date) => formatShortWeekday(date),
    /** March 2027 */
    formatMonth: createMonthFormatter({ month: 'long', year: 'numeric' }),
    /** March */
    formatMonthName: createMonthFormatter({ month: 'long' }),
    /** Mar */
    formatShortMonthName: createMonthFormatter({ month: 'short' }),
    /** 4:30 PM, from '16:30' */
    formatTime,
    /** Mar 10, 4:30 PM, from an instant */
    formatDateTime: (instant) =>
      `${formatShortDate(toLocalDate(instant))}, ${formatTime(toLocalTime(instant))}`,
  };
}
