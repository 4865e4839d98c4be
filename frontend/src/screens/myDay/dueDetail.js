import { toLocalTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { WEEK_DAY_COUNT } from '../../utils/weeks';

function formatSupply({ product, daysLeft, restockDate }, t, { formatLongDate, formatWeekday }) {
  const productName = product.name;
  if (daysLeft < 0) {
    return t('ranOut', { productName, count: -daysLeft });
  }
  if (daysLeft <= 1) {
    return t(daysLeft === 0 ? 'runsOutToday' : 'runsOutTomorrow', { productName });
  }
  const day = daysLeft < WEEK_DAY_COUNT ? formatWeekday(restockDate) : formatLongDate(restockDate);
  return t('runsOutOn', { productName, day });
}

/** Returns the line that says why `card` is due. `t` reads the `myDay` namespace. */
export function formatDueDetail({ reason, appointment, supply, daysSinceActivity }, t, formatters) {
  if (appointment) {
    return joinDetails([formatters.formatTime(toLocalTime(appointment.startsAt)), appointment.title]);
  }
  if (supply) {
    return formatSupply(supply, t, formatters);
  }
  if (daysSinceActivity === null) {
    return t('neverContacted');
  }
  return t(reason === 'coldClient' ? 'lastActivity' : 'lastContact', { count: daysSinceActivity });
}
