import { weakMapMemoize } from 'reselect';

import { compareValues, groupBy, listFirstSorted, sumBy } from '../utils/collections';
import { addMonths, countDaysBetween, countDaysInMonth, getMonth, listMonthsEndingAt } from '../utils/dates';
import {
  divideDecimals,
  getMaxDecimal,
  isZeroDecimal,
  roundDecimalUp,
  subtractDecimals,
} from '../utils/decimal';
import { getBusiness, getRecord, listRecordsBy } from './records';
import {
  computeTotals,
  getMonthPoints,
  getMonthTotals,
  getSalesTotals,
  listSaleLines,
  sumLineField,
} from './saleTotals';

export const CHART_MONTH_COUNT = 6;
export const TOP_ENTRY_COUNT = 5;

/**
 * @typedef {object} GoalProgress
 * @property {string} points
 * @property {number} pointsGoal
 * @property {string} remainingPoints
 * @property {boolean} isReached False when the goal is 0.
 * @property {number} ratio From 0 to 1, for progress bars.
 * @property {number | null} percent A whole number that can exceed 100, or null when the goal is 0.
 * @property {string | null} pointsPerDay The whole points needed on each remaining day, including today.
 *   Null when no points remain or the month is not the current one.
 */

function countDaysLeftInMonth(today) {
  const month = getMonth(today);
  return countDaysInMonth(month) - countDaysBetween(`${month}-01`, today);
}

/** @returns {GoalProgress} */
export function getGoalProgress(records, month, today) {
  const { pointsGoal } = getBusiness(records);
  const { points } = getMonthTotals(records, month);
  if (pointsGoal === 0) {
    return {
      points,
      pointsGoal,
      remainingPoints: '0',
      isReached: false,
      ratio: 0,
      percent: null,
      pointsPerDay: null,
    };
  }

  const remainingPoints = getMaxDecimal(subtractDecimals(pointsGoal, points), 0);
  const isReached = isZeroDecimal(remainingPoints);
  const isInProgress = !isReached && month === getMonth(today);
  const ratio = Number(points) / pointsGoal;
  const percent = Math.round(ratio * 100);
  return {
    points,
    pointsGoal,
    remainingPoints,
    isReached,
    ratio: Math.min(ratio, 1),
    // Rounding must not show 100% while points remain.
    percent: isReached ? percent : Math.min(percent, 99),
    pointsPerDay: isInProgress
      ? roundDecimalUp(divideDecimals(remainingPoints, countDaysLeftInMonth(today)), 0)
      : null,
  };
}

/**
 * Returns the six months of the points chart that contain `selectedMonth`, oldest first. The ranges count
 * back from the current month, so that selecting a bar never moves the chart.
 *
 * @returns {{month: string, points: string}[]}
 */
export function listChartPoints(records, selectedMonth, today) {
  let months = listMonthsEndingAt(getMonth(today), CHART_MONTH_COUNT);
  while (selectedMonth < months[0]) {
    months = listMonthsEndingAt(addMonths(months[0], -1), CHART_MONTH_COUNT);
  }
  return months.map((month) => ({ month, points: getMonthPoints(records, month) }));
}

/** Returns the groups whose sale lines have the highest amounts, highest first. */
function listTopGroups(groupsById, listLines) {
  const entries = Array.from(groupsById, ([id, group]) => ({
    id,
    group,
    amount: sumLineField(listLines(group), 'unitPrice'),
  }));
  const compareEntries = (left, right) =>
    compareValues(right.amount, left.amount) || compareValues(left.id, right.id);
  return listFirstSorted(entries, compareEntries, TOP_ENTRY_COUNT);
}

const listTopLineGroups = weakMapMemoize((sales) => {
  const linesByProductId = groupBy(listSaleLines(sales), (line) => line.productId);
  return listTopGroups(linesByProductId, (lines) => lines);
});

const listTopSaleGroups = weakMapMemoize((sales) => {
  const salesByContactId = groupBy(sales, (sale) => sale.contactId);
  return listTopGroups(salesByContactId, listSaleLines);
});

/**
 * Returns the five products with the highest sales amount in `month`.
 *
 * @returns {{productId: string, product: object, unitCount: number, amount: string, points: string, profit: string}[]}
 */
export function listTopProducts(records, month) {
  return listTopLineGroups(listRecordsBy(records, 'sale', 'month', month))
    .map(({ id, group }) => ({
      productId: id,
      product: getRecord(records, 'product', id),
      unitCount: sumBy(group, (line) => line.qty),
      ...computeTotals(group),
    }))
    .filter((entry) => entry.product);
}

/**
 * Returns the five contacts with the highest sales amount in `month`. `contact` is null when it was deleted.
 *
 * @returns {{contactId: string, contact: object | null, saleCount: number, amount: string, points: string,
 *   profit: string}[]}
 */
export function listTopClients(records, month) {
  return listTopSaleGroups(listRecordsBy(records, 'sale', 'month', month)).map(({ id, group }) => ({
    contactId: id,
    contact: getRecord(records, 'contact', id) ?? null,
    ...getSalesTotals(group),
  }));
}
