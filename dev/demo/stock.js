import { randomUUID } from 'node:crypto';

import { groupBy, sumBy } from 'frontend/src/utils/collections';
import { addDays, countDaysBetween } from 'frontend/src/utils/dates';

import { PRODUCTS } from './products';

const DELIVERY_INTERVAL_DAYS = 30;
const SHELF_LIFE_DAYS = 365;

/** The lots of the latest delivery, earliest expiry first. Collagen has none left. */
const CURRENT_LOTS = {
  shake: [{ remainingCount: 14, expiresInDays: 247, removal: { reason: 'damaged', qty: 1, daysAgo: 20 } }],
  tea: [{ remainingCount: 2, expiresInDays: 25 }],
  aloe: [
    { remainingCount: 3, expiresInDays: 6 },
    { remainingCount: 2, expiresInDays: 180 },
  ],
  omega: [{ remainingCount: 9, expiresInDays: 400 }],
  bars: [{ remainingCount: 18, expiresInDays: 173, removal: { reason: 'gift', qty: 2, daysAgo: 9 } }],
  giftSet: [
    { remainingCount: 1, expiresInDays: -4 },
    { remainingCount: 3, expiresInDays: 300 },
  ],
  bottle: [{ remainingCount: 12, expiresInDays: null }],
};

const CONSUMPTION_DAYS_AGO = { shake: [6, 21, 36, 52], tea: [12, 56], omega: [28, 58] };

export function buildConsumptions(today) {
  return Object.entries(CONSUMPTION_DAYS_AGO).flatMap(([productKey, intakes]) =>
    intakes.map((daysAgo) => ({
      id: randomUUID(),
      productId: PRODUCTS[productKey].id,
      qty: 1,
      date: addDays(today, -daysAgo),
    })),
  );
}

/** Returns the date of the last delivery on or before `date`. */
function getDeliveryDate(today, date) {
  const deliveriesAgo = Math.floor(countDaysBetween(date, today) / DELIVERY_INTERVAL_DAYS) + 1;
  return addDays(today, 1 - deliveriesAgo * DELIVERY_INTERVAL_DAYS);
}

function buildCurrentStock(today) {
  const lots = [];
  const adjustments = [];
  for (const [productKey, productLots] of Object.entries(CURRENT_LOTS)) {
    for (const { remainingCount, expiresInDays, removal } of productLots) {
      const lotId = randomUUID();
      lots.push({
        id: lotId,
        productId: PRODUCTS[productKey].id,
        quantity: remainingCount + (removal?.qty ?? 0),
        receivedOn: getDeliveryDate(today, today),
        expiresOn: expiresInDays === null ? null : addDays(today, expiresInDays),
      });
      if (removal) {
        const { reason, qty, daysAgo } = removal;
        adjustments.push({ id: randomUUID(), lotId, reason, qty, date: addDays(today, -daysAgo) });
      }
    }
  }
  return { lots, adjustments };
}

/** Returns lots and adjustments that cover `sales` and `consumptions` exactly and leave CURRENT_LOTS. */
export function buildStock(today, { sales, consumptions }) {
  const { lots, adjustments } = buildCurrentStock(today);
  const saleLines = sales
    .filter((sale) => sale.deductsStock)
    .flatMap(({ date, lines }) => lines.map((line) => ({ ...line, date })));
  const deductionsByProduct = groupBy([...saleLines, ...consumptions], ({ productId }) => productId);

  for (const [productId, productDeductions] of deductionsByProduct) {
    const deductionsByDelivery = groupBy(productDeductions, ({ date }) => getDeliveryDate(today, date));
    for (const [receivedOn, deductions] of deductionsByDelivery) {
      const quantity = sumBy(deductions, ({ qty }) => qty);
      const currentLot = lots.find((lot) => lot.productId === productId && lot.receivedOn === receivedOn);
      if (currentLot) {
        currentLot.quantity += quantity;
      } else {
        const expiresOn = addDays(receivedOn, SHELF_LIFE_DAYS);
        lots.push({ id: randomUUID(), productId, quantity, receivedOn, expiresOn });
      }
    }
  }
  return { lots, adjustments };
}
