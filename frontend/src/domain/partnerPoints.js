import { findMax } from '../utils/collections';
import { listMonthsEndingAt } from '../utils/dates';
import { compareDecimals } from '../utils/decimal';
import { CHART_MONTH_COUNT } from './dashboard';
import { buildCreate, buildDelete, buildUpdate } from './edits';
import { compareByLastEdit } from './ordering';
import { listRecordsBy } from './records';

function listMonthRecords(records, contactId, month) {
  return listRecordsBy(records, 'partnerPoints', 'contactId', contactId).filter(
    (record) => record.month === month,
  );
}

/** Returns the partner's points for `month`, or null when none are recorded. */
export function findPartnerPoints(records, contactId, month) {
  return findMax(listMonthRecords(records, contactId, month), compareByLastEdit)?.points ?? null;
}

/** @returns {{month: string, points: string}[]} The six months that end at `lastMonth`, oldest first. */
export function listPartnerChartPoints(records, contactId, lastMonth) {
  return listMonthsEndingAt(lastMonth, CHART_MONTH_COUNT).map((month) => ({
    month,
    points: findPartnerPoints(records, contactId, month) ?? '0',
  }));
}

/**
 * Returns the edits that set a partner's points for `month`; there are none when the value is unchanged.
 *
 * @param {{id: string, contactId: string, month: string, points: string | null}} values `id` is used only when
 *   the month has no record yet. Null `points` clears the month.
 */
export function buildPartnerPointsEdits(records, { id, contactId, month, points }) {
  const monthRecords = listMonthRecords(records, contactId, month);
  if (points === null) {
    return monthRecords.map((record) => buildDelete('partnerPoints', record.id));
  }
  const current = findMax(monthRecords, compareByLastEdit);
  if (!current) {
    return [buildCreate('partnerPoints', { id, contactId, month, points })];
  }
  const isChanged = compareDecimals(current.points, points) !== 0;
  return isChanged ? [buildUpdate('partnerPoints', current.id, { points })] : [];
}
