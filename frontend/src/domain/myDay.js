import { groupBy, listFirstSorted } from '../utils/collections';
import { toEpochDay } from '../utils/dates';
import { createMemoCache } from '../utils/memoCache';
import { getAgenda } from './calendar';
import { listRecentSupplies } from './contactSupply';
import { listDuePeriods, listFollowUpPlans, NEVER } from './followUpPlan';
import { compareDuePeriods, MY_DAY_REASONS } from './myDayOrder';
import { getBusiness } from './records';
import { getSupplyStatus } from './restock';

const COLLAPSED_CARD_COUNT = 5;

/**
 * @typedef {object} MyDayCard A card keeps its identity when another contact's records change.
 * @property {'card'} type
 * @property {string} key The contact's id.
 * @property {object} contact
 * @property {string} reason One of MY_DAY_REASONS.
 * @property {object | null} appointment For appointmentToday: the earliest one of the day.
 * @property {import('./restock').SupplyStatus | null} supply For restockOverdue and restockDue.
 * @property {number | null} daysSinceActivity For the other reasons: days since the last contact (for
 *   coldClient, contact or sale), or null when there has been none.
 * @property {import('./restock').SupplyStatus[]} alsoRunningOut Other recent products that are due or overdue.
 */

/** @typedef {{type: 'showAll', key: string, reason: string, cardCount: number}} ShowAllRow */

function buildCard(records, { contact, reason, appointment = null, supply, lastActivityDay = NEVER }, today) {
  const { restockLeadDays } = getBusiness(records);
  const isAlsoRunningOut = ({ product, daysLeft }) =>
    product !== supply?.product && daysLeft <= restockLeadDays;
  return {
    type: 'card',
    key: contact.id,
    contact,
    reason,
    appointment,
    supply: supply ? getSupplyStatus(supply, today) : null,
    daysSinceActivity: lastActivityDay === NEVER ? null : toEpochDay(today) - lastActivityDay,
    alsoRunningOut: listRecentSupplies(records, contact.id, today).filter(isAlsoRunningOut),
  };
}

const memoizeCard = createMemoCache();

/** A period is replaced whenever a record that its card reads changes, so `today` is the only dependency. */
function listCards(records, periods, today) {
  return periods.map((period) => memoizeCard(period, [today], () => buildCard(records, period, today)));
}

function listReasonRows(records, today, { reason, periods, isExpanded }) {
  if (isExpanded || periods.length <= COLLAPSED_CARD_COUNT) {
    return listCards(records, [...periods].sort(compareDuePeriods), today);
  }
  const firstPeriods = listFirstSorted(periods, compareDuePeriods, COLLAPSED_CARD_COUNT);
  const showAllRow = { type: 'showAll', key: reason, reason, cardCount: periods.length };
  return [...listCards(records, firstPeriods, today), showAllRow];
}

/**
 * Returns the content of the My Day list.
 *
 * - `rows`: five cards for each reason and then a "Show all" row, or every card for `expandedReasons`.
 * - `cardCount`: the number of people to contact, including those behind "Show all".
 * - `doneCount`: the number of people contacted today.
 * - `agendaItems`: the summary row's open reminders due today or earlier, and today's appointments that
 *   have no contact.
 *
 * @returns {{rows: (MyDayCard | ShowAllRow)[], cardCount: number, doneCount: number,
 *   agendaItems: import('./calendar').AgendaItem[]}}
 */
export function getMyDay(records, today, expandedReasons = []) {
  const epochDay = toEpochDay(today);
  const plans = listFollowUpPlans(records);
  const duePeriods = listDuePeriods(plans, epochDay);
  const periodsByReason = groupBy(duePeriods, (period) => period.reason);
  const openItems = getAgenda(records, today, today).items.filter((item) => item.isOpen);

  return {
    rows: MY_DAY_REASONS.flatMap((reason) => {
      const periods = periodsByReason.get(reason) ?? [];
      return listReasonRows(records, today, {
        reason,
        periods,
        isExpanded: expandedReasons.includes(reason),
      });
    }),
    cardCount: duePeriods.length,
    doneCount: plans.filter((plan) => plan.lastContactDay === epochDay).length,
    agendaItems: openItems.filter((item) => item.entity === 'reminder' || item.contact === null),
  };
}
