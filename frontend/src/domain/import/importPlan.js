import { planContacts } from './contactPlan';
import { planPartners } from './partnerPlan';
import { planProducts } from './productPlan';
import { planSales } from './salePlan';

/**
 * @typedef {import('./rowReader').ImportRow & {status: string, matchName?: string, isSponsorMissing?: boolean}} RowOutcome
 *
 * @typedef {object} ImportPlan
 * @property {Record<string, RowOutcome[]>} outcomesByStatus In file order, for each of ROW_STATUSES.
 * @property {object[]} edits A record is created before any edit that refers to it.
 * @property {import('./contactMatching').MatchQuestion[]} questions
 * @property {import('./rowTotalColumns').RowTotalQuestion[]} rowTotalQuestions
 */

export const ROW_STATUSES = ['new', 'updated', 'duplicate', 'invalid'];

const PLANNERS_BY_KIND = {
  contacts: planContacts,
  products: planProducts,
  sales: planSales,
  partners: planPartners,
};

/**
 * Compares `rows` with the stored records and returns what importing them would do.
 *
 * @param {import('./rowReader').ImportRow[]} rows
 * @param {object} options `records`, `today`, `generateId` and `decisions` (see matchContacts). For contacts,
 *   `contactType` applies to rows without a type; for partners, `month` applies to rows without a month.
 *   For sales, see listRowTotalQuestions.
 * @returns {ImportPlan}
 */
export function planImport(kind, rows, options) {
  const {
    outcomes,
    edits,
    questions,
    rowTotalQuestions = [],
  } = PLANNERS_BY_KIND[kind](
    rows.filter((row) => !row.error),
    options,
  );
  const invalidOutcomes = rows.filter((row) => row.error).map((row) => ({ ...row, status: 'invalid' }));
  const allOutcomes = [...outcomes, ...invalidOutcomes].sort(
    (left, right) => left.rowNumber - right.rowNumber,
  );
  const outcomesByStatus = Object.fromEntries(
    ROW_STATUSES.map((status) => [status, allOutcomes.filter((outcome) => outcome.status === status)]),
  );
  return { outcomesByStatus, edits, questions, rowTotalQuestions };
}
