import { addDays } from './dates';

export const WEEK_DAY_COUNT = 7;

/** Returns the seven dates of the week that contains `date`. `firstWeekdayIndex` is 0 for Sunday. */
export function listWeekDates(date, firstWeekdayIndex) {
  // A date string parses as midnight UTC, so its UTC weekday is the same in every time zone.
  const weekdayIndex = new Date(date).getUTCDay();
  const indexInWeek = (weekdayIndex - firstWeekdayIndex + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(date, index - indexInWeek));
}
