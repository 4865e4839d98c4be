/** An alert is one fact to announce on one epoch day. The schedule merges alerts into notifications. */
import { toEpochDay, toLocalEpochDay } from '../utils/dates';
import { listOwnSupplies } from './consumption';
import { getBusiness, getRecord, listRecords } from './records';
import { getDueDay } from './restock';
import { EXPIRY_WARNING_DAYS, getProductStock, URGENT_EXPIRY_WARNING_DAYS } from './stock';

/** A late alert is dropped below `minDaysToExpiry`, where the next threshold applies or the lot has expired. */
const EXPIRY_THRESHOLDS = [
  { thresholdDays: EXPIRY_WARNING_DAYS, minDaysToExpiry: URGENT_EXPIRY_WARNING_DAYS + 1 },
  { thresholdDays: URGENT_EXPIRY_WARNING_DAYS, minDaysToExpiry: 0 },
];

/**
 * Returns the thresholds that `lot` reaches on or after the day it was saved. One reached before `currentDay`
 * moves to that day, because this device may not have shown it: the lot can arrive in a later pull.
 */
function listLotThresholds(lot, currentDay) {
  const expiryDay = toEpochDay(lot.expiresOn);
  // Another device's clock can be ahead of this one.
  const createdDay = Math.min(toLocalEpochDay(lot.createdAt), currentDay);

  const thresholds = [];
  for (const { thresholdDays, minDaysToExpiry } of EXPIRY_THRESHOLDS) {
    const thresholdDay = expiryDay - thresholdDays;
    const epochDay = Math.max(thresholdDay, currentDay);
    const daysToExpiry = expiryDay - epochDay;
    if (createdDay <= thresholdDay && daysToExpiry >= minDaysToExpiry) {
      thresholds.push({ epochDay, key: `${lot.id}:${thresholdDays}`, daysToExpiry });
    }
  }
  return thresholds;
}

function listLotAlerts(records, lot, today, lastDay) {
  const product = getRecord(records, 'product', lot.productId);
  const thresholds = listLotThresholds(lot, toEpochDay(today)).filter(({ epochDay }) => epochDay <= lastDay);
  if (!product || thresholds.length === 0) {
    return [];
  }
  const { lots } = getProductStock(records, product, today);
  const { remainingCount } = lots.find((status) => status.lot.id === lot.id);
  return remainingCount > 0 ? thresholds.map((threshold) => ({ ...threshold, product, remainingCount })) : [];
}

/**
 * Returns the alerts from `today` through the epoch day `lastDay`, and replays the stock of no other product.
 *
 * @returns {{epochDay: number, key: string, daysToExpiry: number, product: object, remainingCount: number}[]}
 */
export function listExpiryAlerts(records, today, lastDay) {
  return listRecords(records, 'stockLot')
    .filter((lot) => lot.expiresOn && lot.expiresOn >= today)
    .flatMap((lot) => listLotAlerts(records, lot, today, lastDay));
}

/**
 * Returns an alert for the day on which each restock becomes due in My Day, unless the contact is snoozed then.
 *
 * @returns {{epochDay: number, contact: object, product: object}[]}
 */
export function listClientRestockAlerts(plans) {
  const alerts = [];
  for (const { periods, snoozedUntilDay } of plans) {
    for (const { reason, firstDay, contact, supply } of periods) {
      if (reason === 'restockDue' && snoozedUntilDay <= firstDay) {
        alerts.push({ epochDay: firstDay, contact, product: supply.product });
      }
    }
  }
  return alerts;
}

/** @returns {{epochDay: number, product: object}[]} */
export function listOwnRestockAlerts(records) {
  const { restockLeadDays } = getBusiness(records);
  return listOwnSupplies(records).map((supply) => ({
    epochDay: getDueDay(supply, restockLeadDays),
    product: supply.product,
  }));
}
