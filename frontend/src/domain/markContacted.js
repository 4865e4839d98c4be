import { toIsoString, toLocalDate } from '../utils/dates';
import { buildCreate, buildDelete, buildUpdate } from './edits';
import { listRecordsBy } from './records';

/**
 * Returns the edits that log an interaction and complete the contact's appointments of that day, and the
 * edits that undo them.
 *
 * @param {{interactionId: string, contactId: string, kind: 'call' | 'message', now: number | string}} options
 * @returns {{edits: object[], undoEdits: object[]}}
 */
export function buildMarkContactedEdits(records, { interactionId, contactId, kind, now }) {
  const today = toLocalDate(now);
  const appointments = listRecordsBy(records, 'appointment', 'contactId', contactId).filter(
    ({ status, startsAt }) => status === 'scheduled' && toLocalDate(startsAt) === today,
  );
  const buildStatusEdits = (status) =>
    appointments.map(({ id }) => buildUpdate('appointment', id, { status }));

  return {
    edits: [
      buildCreate('interaction', { id: interactionId, contactId, kind, at: toIsoString(now) }),
      ...buildStatusEdits('done'),
    ],
    undoEdits: [buildDelete('interaction', interactionId), ...buildStatusEdits('scheduled')],
  };
}
