/** An alert is one fact to announce on one epoch day. The schedule merges alerts into notifications. */
import { toEpochDay } from '../utils/dates';
import { listOwnSupplies } from './consumption';
import { getBusiness, listRecords } from './records';
import { getDueDay } from './restock';
import { EXPIRY_WARNING_DAYS, getProductStock, URGENT_EXPIRY_WARNING_DAYS } from './stock';

const EXPIRY_THRESHOLDS = [EXPIRY_WARNING_DAYS, URGENT_EXPIRY_WARNING_DAYS];

function listLotAlerts(product, { lot, remainingCount }) {
  if (!lot.expiresOn || remainingCount === 0) {
    return [];
  }
  return EXPIRY_THRESHOLDS.map((thresholdDays) => ({
    epochDay: toEpochDay(lot.expiresOn) - thresholdDays,
    key: `${lot.id}:${thresholdDays}`,
    product,
    remainingCount,
    thresholdDays,
  }));
}

/** @returns {{epochDay: number, key: string, product: object, remainingCount: number, thresholdDays: number}[]} */
export function listExpiryAlerts(records, today) {
  return listRecords(records, 'product').flatMap((product) =>
    getProductStock(records, product, today).lots.flatMap((lotStatus) => listLotAlerts(product, lotStatus)),
  );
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
