import { z } from 'zod';

import { toInstant, toLocalDate, toLocalTime } from '../../utils/dates';
import { buildPastDateField, freeTextField, makeOptional, selectionField } from './fields';

export const INTERACTION_KINDS = ['call', 'message', 'visit', 'note'];

/**
 * @param {string} options.initialAt The instant that the form first showed. An unchanged date and time yield
 *   it exactly, because the time field has no seconds.
 */
export function buildInteractionSchema({ today, initialAt }) {
  function resolveInstant(date, time) {
    const isUnchanged = date === toLocalDate(initialAt) && time === toLocalTime(initialAt);
    return isUnchanged ? initialAt : toInstant(date, time);
  }

  return z
    .object({
      contactId: selectionField,
      kind: z.enum(INTERACTION_KINDS, 'selectionRequired'),
      text: makeOptional(freeTextField),
      date: buildPastDateField(today),
      time: selectionField,
    })
    .refine(({ kind, text }) => kind !== 'note' || text !== null, { path: ['text'], error: 'required' })
    .transform(({ date, time, ...fields }) => ({ ...fields, at: resolveInstant(date, time) }));
}
