import { compareValues } from '../../utils/collections';
import { buildPartnerPointsEdits } from '../partnerPoints';
import { listRecordsBy } from '../records';
import { planContacts } from './contactPlan';

/**
 * Makes the people of a downline report partners, and records their points. The report replaces a stored
 * rank and sponsor unless the partner has points for a later month.
 */
export function planPartners(rows, options) {
  const { records, generateId } = options;
  const latestFirstRows = rows
    .map((row) => ({ ...row, values: { ...row.values, month: row.values.month ?? options.month } }))
    .sort((left, right) => compareValues(right.values.month, left.values.month));

  function getOverrides({ id, type, rank, sponsorId }, { month }) {
    const isOutdated = listRecordsBy(records, 'partnerPoints', 'contactId', id).some(
      (record) => record.month > month,
    );
    return isOutdated ? { type } : { type, rank, sponsorId };
  }
  const contactPlan = planContacts(latestFirstRows, { ...options, contactType: 'partner', getOverrides });

  const outcomes = [];
  const edits = [...contactPlan.edits];
  const plannedKeys = new Set();
  for (const outcome of contactPlan.outcomes) {
    const { contactId } = outcome;
    const { month, points } = outcome.values;
    const key = `${contactId} ${month}`;
    let pointsEdits = [];
    if (points !== null && !plannedKeys.has(key)) {
      plannedKeys.add(key);
      pointsEdits = buildPartnerPointsEdits(records, { id: generateId(), contactId, month, points });
    }
    edits.push(...pointsEdits);
    const hasOnlyNewPoints = outcome.status === 'duplicate' && pointsEdits.length > 0;
    outcomes.push(hasOnlyNewPoints ? { ...outcome, status: 'updated' } : outcome);
  }
  return { outcomes, edits, questions: contactPlan.questions };
}
