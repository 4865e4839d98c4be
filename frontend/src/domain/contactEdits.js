import { normalizeDecimal } from '../utils/decimal';
import { buildSaveEdits, buildUpdate } from './edits';
import { buildPartnerPointsEdits } from './partnerPoints';

/**
 * Returns the edits that save the contact form. `submission.fields` is the output of buildContactFormSchema.
 *
 * @param {{id: string, month: string, points: string | null}} initialPoints The partner points that the form
 *   first showed. Unchanged points are not written back, so a co-owner's later value stays. `id` is used when
 *   `month` has no record yet.
 */
export function buildContactEdits(records, submission, initialPoints) {
  const unchangedPoints = initialPoints.points && normalizeDecimal(initialPoints.points);
  const { monthlyPoints: points = unchangedPoints, ...fields } = submission.fields;
  const contactEdits = buildSaveEdits('contact', { ...submission, fields });
  if (points === unchangedPoints) {
    return contactEdits;
  }
  const pointsEdits = buildPartnerPointsEdits(records, {
    ...initialPoints,
    contactId: submission.id,
    points,
  });
  return [...contactEdits, ...pointsEdits];
}

/** @returns {{edits: object[], undoEdits: object[]}} */
export function buildConvertToClientEdits(contact) {
  return {
    edits: [buildUpdate('contact', contact.id, { type: 'client' })],
    undoEdits: [buildUpdate('contact', contact.id, { type: contact.type })],
  };
}
