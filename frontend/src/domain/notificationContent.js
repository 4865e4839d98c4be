import { compareValues, listFirstSorted, sumBy } from '../utils/collections';
import { toLocalDate, toLocalTime } from '../utils/dates';
import { compareDuePeriods } from './myDayOrder';
import { sortByName } from './ordering';

const MAX_NAME_COUNT = 3;

/**
 * @typedef {{type: 'myDay' | 'expiringProducts' | 'consumption'} | {type: 'contact', contactId: string} |
 *   {type: 'product', productId: string} | {type: 'calendar', date: string}} NotificationTarget
 *   What a tap on the notification opens.
 */

/**
 * @typedef {object} NotificationFormatters
 * @property {(key: string, values?: object) => string} translate Defaults to the `notifications` namespace.
 * @property {(time: string) => string} formatTime Formats 'HH:mm' for the user's locale.
 */

/** Lists the first few names and counts the rest of `totalCount`: "Ana, Bea, Cruz and 2 more". */
function formatNames(translate, namedRecords, totalCount = namedRecords.length) {
  const items = namedRecords.slice(0, MAX_NAME_COUNT).map((record) => record.name);
  if (totalCount > MAX_NAME_COUNT) {
    items.push(translate('list.more', { moreCount: totalCount - MAX_NAME_COUNT }));
  }
  const last = items.pop();
  return items.length === 0 ? last : translate('list.conjunction', { others: items.join(', '), last });
}

function listDistinctRecords(alerts, field) {
  return sortByName([...new Set(alerts.map((alert) => alert[field]))]);
}

function formatDailySummary({ periods }, { translate }) {
  const restockPeriods = periods.filter((period) => period.supply);
  const contacts = listFirstSorted(restockPeriods, compareDuePeriods, MAX_NAME_COUNT).map(
    (period) => period.contact,
  );
  const names = formatNames(translate, contacts, restockPeriods.length);
  return {
    title: translate('dailySummary.title', { count: periods.length }),
    body:
      contacts.length > 0 ? translate('dailySummary.restockBody', { names }) : translate('dailySummary.body'),
    target: { type: 'myDay' },
  };
}

function formatOpenApp(_entry, { translate }) {
  return { title: translate('openApp.title'), body: translate('openApp.body'), target: { type: 'myDay' } };
}

function formatExpiry({ alerts }, { translate }) {
  const dayCounts = [...new Set(alerts.map((alert) => alert.daysToExpiry))].sort(compareValues);
  const sentences = dayCounts.map((dayCount) => {
    const dayAlerts = alerts.filter((alert) => alert.daysToExpiry === dayCount);
    return translate('expiry.body', {
      count: sumBy(dayAlerts, (alert) => alert.remainingCount),
      names: formatNames(translate, listDistinctRecords(dayAlerts, 'product')),
      relativeDay: translate('inventory:badges.relativeDay', { count: dayCount }),
    });
  });
  const products = listDistinctRecords(alerts, 'product');
  return {
    title: translate('expiry.title', { count: alerts.length }),
    body: sentences.join(' '),
    target:
      products.length === 1 ? { type: 'product', productId: products[0].id } : { type: 'expiringProducts' },
  };
}

function formatClientRestock({ alerts }, { translate }) {
  const contacts = listDistinctRecords(alerts, 'contact');
  const names = formatNames(translate, contacts);
  const products = formatNames(translate, listDistinctRecords(alerts, 'product'));
  return {
    title: translate('clientRestock.title'),
    body: translate('clientRestock.body', { count: contacts.length, names, products }),
    target: contacts.length === 1 ? { type: 'contact', contactId: contacts[0].id } : { type: 'myDay' },
  };
}

function formatOwnRestock({ alerts }, { translate }) {
  const products = formatNames(translate, listDistinctRecords(alerts, 'product'));
  return {
    title: translate('ownRestock.title'),
    body: translate('ownRestock.body', { products }),
    target: { type: 'consumption' },
  };
}

function formatReminder({ record, contact }, { translate }) {
  return {
    title: contact ? translate('reminder.contactTitle', { name: contact.name }) : translate('reminder.title'),
    body: record.text,
    target: { type: 'calendar', date: toLocalDate(record.dueAt) },
  };
}

function formatAppointment({ record, contact }, { translate, formatTime }) {
  const time = formatTime(toLocalTime(record.startsAt));
  return {
    title: contact
      ? translate('appointment.contactTitle', { name: contact.name, time })
      : translate('appointment.title', { time }),
    body: record.title,
    target: { type: 'calendar', date: toLocalDate(record.startsAt) },
  };
}

const FORMATTERS_BY_KIND = {
  dailySummary: formatDailySummary,
  openApp: formatOpenApp,
  expiry: formatExpiry,
  clientRestock: formatClientRestock,
  ownRestock: formatOwnRestock,
  reminder: formatReminder,
  appointment: formatAppointment,
};

/**
 * @param {import('./notificationSchedule').ScheduleEntry} entry
 * @param {NotificationFormatters} formatters
 * @returns {{title: string, body: string, target: NotificationTarget}}
 */
export function formatNotificationContent(entry, formatters) {
  return FORMATTERS_BY_KIND[entry.kind](entry, formatters);
}
