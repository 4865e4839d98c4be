import { compareValues } from '../utils/collections';

/** Never-contacted people come first, newest first; then the longest wait. */
function compareInactivity(left, right) {
  return (
    compareValues(left.lastActivityDay, right.lastActivityDay) ||
    compareValues(right.contact.createdAt, left.contact.createdAt)
  );
}

/** The reasons in priority order, each with the order of its cards. */
const COMPARATORS_BY_REASON = {
  appointmentToday: (left, right) => compareValues(left.appointment.startsAt, right.appointment.startsAt),
  restockOverdue: (left, right) => right.supply.restockDay - left.supply.restockDay,
  restockDue: (left, right) => left.supply.restockDay - right.supply.restockDay,
  prospectFollowUp: compareInactivity,
  partnerCheckIn: compareInactivity,
  coldClient: compareInactivity,
};

export const MY_DAY_REASONS = Object.keys(COMPARATORS_BY_REASON);

/** Orders due periods as My Day lists their cards. */
export function compareDuePeriods(left, right) {
  if (left.reason !== right.reason) {
    return MY_DAY_REASONS.indexOf(left.reason) - MY_DAY_REASONS.indexOf(right.reason);
  }
  return COMPARATORS_BY_REASON[left.reason](left, right) || compareValues(left.contact.id, right.contact.id);
}
