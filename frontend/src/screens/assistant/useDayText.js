import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';

/** Returns `describeDay(date)`, which gives "Tomorrow, March 11" or "Friday, March 12", as messages name days. */
export function useDayText() {
  const { formatDay, formatFullDate } = useFormatters();
  const today = useToday();

  return function describeDay(date) {
    return Math.abs(countDaysBetween(today, date)) <= 1 ? formatDay(date) : formatFullDate(date);
  };
}
