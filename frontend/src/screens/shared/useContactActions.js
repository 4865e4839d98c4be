import { createContext, useContext } from 'react';

export const ContactActionsContext = createContext(null);

/**
 * Returns these actions, which keep their identity when records change:
 *
 * - `callContact(contact)`
 * - `messageContact(contact, {reason?, productName?, amount?, time?})`, with a draft for one of MESSAGE_REASONS
 * - `markContacted(contact)`
 * - `snoozeContact(contact, duration)`, for one of SNOOZE_DURATIONS
 */
export function useContactActions() {
  return useContext(ContactActionsContext);
}
