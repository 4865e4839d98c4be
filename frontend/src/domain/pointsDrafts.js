import { buildPartnerPointsEdits } from './partnerPoints';
import { getRecord } from './records';
import { buildPartnerPointsField } from './validation/partnerPointsSchema';

/** @typedef {{contactId: string, month: string, text: string}} PointsDraft A partner's typed, unsaved points. */

/**
 * Returns the edits that save `drafts`, or the first invalid draft. The draft of a contact who is no longer a
 * partner is ignored, because no row remains in which to correct it.
 *
 * @param {PointsDraft[]} drafts
 * @returns {{edits: object[]} | {invalidDraft: PointsDraft}}
 */
export function parsePointsDrafts(records, drafts, { localeTag, generateId }) {
  const pointsField = buildPartnerPointsField(localeTag);
  const isPartnerDraft = (draft) => getRecord(records, 'contact', draft.contactId)?.type === 'partner';

  const edits = [];
  for (const draft of drafts.filter(isPartnerDraft)) {
    const { contactId, month, text } = draft;
    const { success, data: points } = pointsField.safeParse(text);
    if (!success) {
      return { invalidDraft: draft };
    }
    edits.push(...buildPartnerPointsEdits(records, { id: generateId(), contactId, month, points }));
  }
  return { edits };
}
