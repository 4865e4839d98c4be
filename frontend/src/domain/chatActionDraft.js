/**
 * An action is the ProposedAction of backend/openapi.yaml, plus `selections`: the values that the user
 * picked on its card, by field name. The names are 'contactId', 'date', 'time' and those of getLineFieldName.
 * A null `selections.contactId` means that the user chose to link no contact.
 */
import { sortByName } from './ordering';
import { getRecord } from './records';

const UNSPECIFIED_LINE = { productIds: [], qty: 1 };

export function getLineFieldName(lineIndex) {
  return `lines.${lineIndex}`;
}

/** Returns the records of `ids` sorted by name, without those deleted since the assistant matched them. */
export function listMatches(records, entity, ids) {
  return sortByName(ids.flatMap((id) => getRecord(records, entity, id) ?? []));
}

/** Returns the selected id, else the id of the only match, else null. */
function resolveId(records, entity, { matchedIds, selectedId }) {
  const matches = listMatches(records, entity, selectedId === undefined ? matchedIds : [selectedId]);
  return matches.length === 1 ? matches[0].id : null;
}

/** A sale that names no product gets one line for the user to fill in. */
export function listActionLines({ lines }) {
  return lines.length > 0 ? lines : [UNSPECIFIED_LINE];
}

/** Returns the `draft` route param of the form for `action.type`. A value that is still missing is null. */
export function buildActionDraft(records, action) {
  const { selections = {} } = action;
  const contactId = resolveId(records, 'contact', {
    matchedIds: action.contactIds,
    selectedId: selections.contactId,
  });
  const date = selections.date ?? action.date;

  if (action.type !== 'sale') {
    return { contactId, date, time: selections.time ?? action.time, title: action.title, text: action.text };
  }
  const lines = listActionLines(action).map(({ productIds, qty, unitPrice }, index) => {
    const selectedId = selections[getLineFieldName(index)];
    return {
      productId: resolveId(records, 'product', { matchedIds: productIds, selectedId }),
      qty,
      unitPrice,
    };
  });
  return { contactId, date, source: 'assistant', lines };
}
