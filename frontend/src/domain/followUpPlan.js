/**
 * The My Day rules. They are expressed as ranges of days that do not depend on today's date, so that today's
 * list and the notification forecast read the same plan.
 */
import { compareValues } from '../utils/collections';
import { getTimeZoneKey, toEpochDay, toLocalEpochDay } from '../utils/dates';
import { createMemoCache } from '../utils/memoCache';
import { listSuppliesBoughtOn } from './contactSupply';
import { getLastContactAt, PARTNER_CHECK_IN_DAYS } from './lastContact';
import { getBusiness, getIndex, listRecords, listRecordsBy } from './records';
import { getDueDay } from './restock';
import { findLatestSale } from './sales';

/** The epoch day of an event that has not happened. It precedes every day, also after days are added to it. */
export const NEVER = -Infinity;

const EARLY_OVERDUE_DAYS = 7;

/**
 * @typedef {object} DuePeriod The days on which one reason applies to one contact.
 * @property {object} contact
 * @property {string} reason
 * @property {number} firstDay An inclusive epoch day.
 * @property {number} lastDay An inclusive epoch day, or Infinity.
 * @property {object} [appointment] For appointmentToday.
 * @property {import('./restock').Supply} [supply] For restockOverdue and restockDue.
 * @property {number} [lastActivityDay] For the other reasons: the epoch day of the last contact (for a client,
 *   contact or sale), or NEVER.
 */

/**
 * @typedef {object} FollowUpPlan
 * @property {number} lastContactDay An epoch day, or NEVER.
 * @property {number} snoozedUntilDay An epoch day, or NEVER.
 * @property {DuePeriod[]} periods Most urgent first.
 */

function listAppointmentPeriods(records, contact) {
  return listRecordsBy(records, 'appointment', 'contactId', contact.id)
    .filter((appointment) => appointment.status === 'scheduled')
    .sort((left, right) => compareValues(left.startsAt, right.startsAt) || compareValues(left.id, right.id))
    .map((appointment) => {
      const epochDay = toLocalEpochDay(appointment.startsAt);
      return { contact, reason: 'appointmentToday', firstDay: epochDay, lastDay: epochDay, appointment };
    });
}

function getFirstOverdueDay(contact, { restockDay }, lastContactDay) {
  if (lastContactDay <= restockDay) {
    return restockDay + 1;
  }
  const isEarlyContact = lastContactDay - restockDay <= EARLY_OVERDUE_DAYS;
  return lastContactDay + (isEarlyContact ? EARLY_OVERDUE_DAYS : contact.followUpDays);
}

/** `supplies` is ordered soonest restock first. The result has the newest overdue, then the soonest due. */
function listRestockPeriods(contact, { supplies, lastContactDay, restockLeadDays }) {
  const periods = [];
  for (const supply of supplies) {
    const firstOverdueDay = getFirstOverdueDay(contact, supply, lastContactDay);
    periods.unshift({
      contact,
      reason: 'restockOverdue',
      firstDay: firstOverdueDay,
      lastDay: Infinity,
      supply,
    });

    const dueDay = getDueDay(supply, restockLeadDays);
    if (lastContactDay < dueDay) {
      periods.push({ contact, reason: 'restockDue', firstDay: dueDay, lastDay: supply.restockDay, supply });
    }
  }
  return periods;
}

function getInactivityPeriod(contact, lastContactDay, lastSaleDay) {
  const buildPeriod = (reason, firstDay, lastActivityDay) => ({
    contact,
    reason,
    firstDay,
    lastDay: Infinity,
    lastActivityDay,
  });

  if (contact.type === 'prospect') {
    return buildPeriod('prospectFollowUp', lastContactDay + contact.followUpDays, lastContactDay);
  }
  if (contact.type === 'partner') {
    return buildPeriod('partnerCheckIn', lastContactDay + PARTNER_CHECK_IN_DAYS, lastContactDay);
  }
  const lastActivityDay = Math.max(lastContactDay, lastSaleDay);
  const inactiveSinceDay = lastActivityDay === NEVER ? toLocalEpochDay(contact.createdAt) : lastActivityDay;
  return buildPeriod('coldClient', inactiveSinceDay + contact.followUpDays, lastActivityDay);
}

function computeFollowUpPlan(records, contact, restockLeadDays) {
  const lastContactAt = getLastContactAt(records, contact.id);
  const lastContactDay = lastContactAt ? toLocalEpochDay(lastContactAt) : NEVER;
  const latestSale = findLatestSale(records, contact.id);
  const lastSaleDay = latestSale ? toEpochDay(latestSale.date) : NEVER;
  const supplies = latestSale ? listSuppliesBoughtOn(records, contact.id, latestSale.date) : [];

  return {
    lastContactDay,
    snoozedUntilDay: contact.snoozedUntil ? toEpochDay(contact.snoozedUntil) : NEVER,
    periods: [
      ...listAppointmentPeriods(records, contact),
      ...listRestockPeriods(contact, { supplies, lastContactDay, restockLeadDays }),
      getInactivityPeriod(contact, lastContactDay, lastSaleDay),
    ],
  };
}

const memoizePlan = createMemoCache();

/** @returns {FollowUpPlan[]} One for each contact. A plan keeps its identity until its inputs change. */
export function listFollowUpPlans(records) {
  const { restockLeadDays } = getBusiness(records);
  const products = listRecords(records, 'product');
  const timeZoneKey = getTimeZoneKey();
  const salesByContactId = getIndex(records, 'sale', 'contactId');
  const interactionsByContactId = getIndex(records, 'interaction', 'contactId');
  const appointmentsByContactId = getIndex(records, 'appointment', 'contactId');

  return listRecords(records, 'contact').map((contact) => {
    const dependencies = [
      salesByContactId.get(contact.id),
      interactionsByContactId.get(contact.id),
      appointmentsByContactId.get(contact.id),
      products,
      restockLeadDays,
      timeZoneKey,
    ];
    return memoizePlan(contact, dependencies, () => computeFollowUpPlan(records, contact, restockLeadDays));
  });
}

/** Returns the most urgent period of each contact who is due, and not snoozed, on `epochDay`. */
export function listDuePeriods(plans, epochDay) {
  const isDue = (period) => period.firstDay <= epochDay && epochDay <= period.lastDay;
  const duePeriods = [];
  for (const { snoozedUntilDay, periods } of plans) {
    const period = periods.find(isDue);
    if (period && snoozedUntilDay <= epochDay) {
      duePeriods.push(period);
    }
  }
  return duePeriods;
}
