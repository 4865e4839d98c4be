import { weakMapMemoize } from 'reselect';

import { getMonth } from '../utils/dates';
import { fromFixedPoint, toFixedPoint } from '../utils/decimal';
import { listRecordsBy } from './records';

/** @typedef {{amount: string, points: string, profit: string}} Totals */

/**
 * Returns the fixed-point sum of `line.qty * line[field]`. Quantities are added for each distinct value
 * first, so each price is parsed once however many lines have it.
 *
 * @param {'unitPrice' | 'unitCost' | 'points'} field
 */
export function sumLineField(lines, field) {
  const qtyByValue = new Map();
  for (const line of lines) {
    const value = line[field];
    qtyByValue.set(value, (qtyByValue.get(value) ?? 0) + line.qty);
  }

  let sum = 0n;
  qtyByValue.forEach((qty, value) => {
    sum += toFixedPoint(value) * BigInt(qty);
  });
  return sum;
}

export function listSaleLines(sales) {
  return sales.flatMap((sale) => sale.lines);
}

/**
 * @param {{qty: number, unitPrice: string, unitCost: string, points: string}[]} lines
 * @returns {Totals}
 */
export function computeTotals(lines) {
  const amount = sumLineField(lines, 'unitPrice');
  return {
    amount: fromFixedPoint(amount),
    points: fromFixedPoint(sumLineField(lines, 'points')),
    profit: fromFixedPoint(amount - sumLineField(lines, 'unitCost')),
  };
}

/** @type {(sales: object[]) => Totals & {saleCount: number}} */
export const getSalesTotals = weakMapMemoize((sales) => ({
  ...computeTotals(listSaleLines(sales)),
  saleCount: sales.length,
}));

const getSalesPoints = weakMapMemoize((sales) =>
  fromFixedPoint(sumLineField(listSaleLines(sales), 'points')),
);

/** Totals every sale of `month`, including those of deleted contacts. */
export function getMonthTotals(records, month) {
  return getSalesTotals(listRecordsBy(records, 'sale', 'month', month));
}

export function getMonthPoints(records, month) {
  return getSalesPoints(listRecordsBy(records, 'sale', 'month', month));
}

export function getDayPoints(records, date) {
  const monthSales = listRecordsBy(records, 'sale', 'month', getMonth(date));
  return getSalesPoints(monthSales.filter((sale) => sale.date === date));
}
