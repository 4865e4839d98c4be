import { randomUUID } from 'node:crypto';

import { addDays } from 'frontend/src/utils/dates';

import { CLIENTS } from './clients';
import { getContactId } from './contacts';
import { PRODUCTS } from './products';

// Clients take these in turn, so that the monthly totals differ.
const ORDER_INTERVALS_DAYS = [27, 32, 29, 31, 28];

const PAYMENTS = [
  { name: 'Beatriz Salgado', amount: '25', daysAgo: 6 },
  { name: 'Tom Brennan', amount: '15', daysAgo: 2 },
];

function buildLines(order) {
  return Object.entries(order).map(([productKey, qty]) => {
    const { id: productId, price, cost, points } = PRODUCTS[productKey];
    return { id: randomUUID(), productId, qty, unitPrice: price, unitCost: cost, points };
  });
}

/** A sale that the company shipped. It precedes the client's latest sale and is also running out. */
function buildShippedSale(today) {
  return {
    id: randomUUID(),
    contactId: getContactId('Greg Tanaka'),
    date: addDays(today, -29),
    source: 'manual',
    lines: buildLines({ collagen: 1 }),
    deductsStock: false,
    unpaidAmount: '0',
  };
}

function buildRepeatedSales(today) {
  return CLIENTS.flatMap(({ name, order, lastOrderDaysAgo, orderCount, unpaidAmount = '0' }, clientIndex) => {
    const intervalDays = ORDER_INTERVALS_DAYS[clientIndex % ORDER_INTERVALS_DAYS.length];
    return Array.from({ length: orderCount }, (_, orderIndex) => ({
      id: randomUUID(),
      contactId: getContactId(name),
      date: addDays(today, -lastOrderDaysAgo - orderIndex * intervalDays),
      source: 'manual',
      lines: buildLines(order),
      deductsStock: true,
      unpaidAmount: orderIndex === 0 ? unpaidAmount : '0',
    }));
  });
}

export function buildSales(today) {
  return [...buildRepeatedSales(today), buildShippedSale(today)];
}

export function buildPayments(today) {
  return PAYMENTS.map(({ name, amount, daysAgo }) => ({
    id: randomUUID(),
    contactId: getContactId(name),
    amount,
    date: addDays(today, -daysAgo),
  }));
}
