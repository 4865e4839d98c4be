import { compareValues, groupBy } from '../utils/collections';
import {
  addMinutes,
  fromEpochDay,
  toInstant,
  toIsoString,
  toLocalDate,
  toLocalEpochDay,
} from '../utils/dates';
import { listDuePeriods, listFollowUpPlans } from './followUpPlan';
import { listClientRestockAlerts, listExpiryAlerts, listOwnRestockAlerts } from './notificationAlerts';
import { getBusiness, getRecord, listRecords } from './records';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
const FORECAST_DAY_COUNT = 14;
const APPOINTMENT_LEAD_MINUTES = 30;

/**
 * @typedef {object} ScheduleEntry
 * @property {string} id The same whenever the schedule is recomputed.
 * @property {'dailySummary' | 'openApp' | 'expiry' | 'clientRestock' | 'ownRestock' | 'reminder' | 'appointment'} kind
 * @property {string} at An ISO string. It equals `now` for an expiry notification to present at once.
 * @property {import('./followUpPlan').DuePeriod[]} [periods] For dailySummary: one for each My Day card.
 * @property {object[]} [alerts] For expiry, clientRestock and ownRestock.
 * @property {object} [record] For reminder and appointment.
 * @property {object} [contact] For a reminder or appointment that has one.
 */

/** Describes the daily `notifyTime` slots. `firstDay` is the epoch day of the next one after `now`. */
function createDailySlots(notifyTime, now) {
  const getInstant = (epochDay) => toInstant(fromEpochDay(epochDay), notifyTime);
  const currentDay = toLocalEpochDay(now);
  return { firstDay: getInstant(currentDay) > now ? currentDay : currentDay + 1, getInstant };
}

/** Extends `slots` to today: once today's slot has passed, `now` replaces it. */
function includeToday({ firstDay, getInstant }, now) {
  return {
    firstDay: toLocalEpochDay(now),
    getInstant: (epochDay) => (epochDay < firstDay ? now : getInstant(epochDay)),
  };
}

function buildDailyEntry(kind, at, content) {
  return { id: `${kind}:${at}`, kind, at, ...content };
}

function listForecastEntries(plans, { firstDay, getInstant }) {
  const openAppDay = firstDay + FORECAST_DAY_COUNT;
  const entries = [buildDailyEntry('openApp', getInstant(openAppDay))];
  for (let epochDay = firstDay; epochDay < openAppDay; epochDay += 1) {
    const periods = listDuePeriods(plans, epochDay);
    if (periods.length > 0) {
      entries.push(buildDailyEntry('dailySummary', getInstant(epochDay), { periods }));
    }
  }
  return entries;
}

/** Merges the alerts of each day into one entry. */
function listAlertEntries(kind, alerts, { firstDay, getInstant }) {
  const alertsByDay = groupBy(alerts, (alert) => alert.epochDay);
  return Array.from(alertsByDay.keys())
    .filter((epochDay) => epochDay >= firstDay)
    .sort(compareValues)
    .slice(0, MAX_PENDING_COUNT)
    .map((epochDay) => buildDailyEntry(kind, getInstant(epochDay), { alerts: alertsByDay.get(epochDay) }));
}

function listAgendaEntries(records, now) {
  const buildEntry = (kind, record, at) => {
    const contact = getRecord(records, 'contact', record.contactId);
    return { id: `${kind}:${record.id}`, kind, at, record, contact };
  };
  const earliestStart = addMinutes(now, APPOINTMENT_LEAD_MINUTES);

  const reminderEntries = listRecords(records, 'reminder')
    .filter(({ status, dueAt }) => status === 'open' && dueAt > now)
    .map((reminder) => buildEntry('reminder', reminder, reminder.dueAt));
  const appointmentEntries = listRecords(records, 'appointment')
    .filter(({ status, startsAt }) => status === 'scheduled' && startsAt > earliestStart)
    .map((appointment) =>
      buildEntry('appointment', appointment, addMinutes(appointment.startsAt, -APPOINTMENT_LEAD_MINUTES)),
    );
  return [...reminderEntries, ...appointmentEntries];
}

function listEarliestEntries(entries) {
  return [...entries]
    .sort((left, right) => compareValues(left.at, right.at) || compareValues(left.id, right.id))
    .slice(0, MAX_PENDING_COUNT);
}

/**
 * Returns the notifications that should be pending at `instant`: at most 60, earliest first.
 *
 * @param {Set<string>} [handledAlertKeys] The keys of the expiry alerts that this device has already shown.
 * @returns {ScheduleEntry[]}
 */
export function computeNotificationSchedule(records, instant, handledAlertKeys = new Set()) {
  const now = toIsoString(instant);
  const slots = createDailySlots(getBusiness(records).notifyTime, now);
  const plans = listFollowUpPlans(records);
  const otherEntries = listEarliestEntries([
    ...listForecastEntries(plans, slots),
    ...listAlertEntries('clientRestock', listClientRestockAlerts(plans), slots),
    ...listAlertEntries('ownRestock', listOwnRestockAlerts(records), slots),
    ...listAgendaEntries(records, now),
  ]);

  // An expiry alert needs a stock replay, so those after the end of a full schedule are not computed.
  const isFull = otherEntries.length === MAX_PENDING_COUNT;
  const lastDay = isFull ? toLocalEpochDay(otherEntries.at(-1).at) : Infinity;
  const expiryAlerts = listExpiryAlerts(records, toLocalDate(now), lastDay).filter(
    ({ key }) => !handledAlertKeys.has(key),
  );
  const expiryEntries = listAlertEntries('expiry', expiryAlerts, includeToday(slots, now));
  return listEarliestEntries([...otherEntries, ...expiryEntries]);
}
