import { randomUUID } from 'node:crypto';

import { addDays, addMinutes, toInstant } from 'frontend/src/utils/dates';

import { getContactId } from './contacts';
import { PRODUCTS } from './products';

/** Returns yesterday's conversation with the assistant and the reminder that it saved. */
export function buildChat(today) {
  const yesterday = addDays(today, -1);
  const reminderAction = {
    type: 'reminder',
    contactIds: [getContactId('Greg Tanaka')],
    date: addDays(yesterday, 3),
    time: '10:00',
    text: 'Call Greg',
  };
  const saleAction = {
    type: 'sale',
    contactIds: [getContactId('Ana Robles')],
    date: yesterday,
    lines: [{ productIds: [PRODUCTS.shake.id], qty: 2 }],
  };
  const reminder = {
    id: randomUUID(),
    contactId: reminderAction.contactIds[0],
    text: reminderAction.text,
    dueAt: toInstant(reminderAction.date, reminderAction.time),
    status: 'open',
  };

  const messages = [
    { role: 'user', text: 'Who owes me?' },
    { role: 'assistant', text: 'Here’s what you’re owed.', query: { type: 'balances' } },
    { role: 'user', text: 'remind me to call Greg in 3 days at 10am' },
    {
      // The record of a confirmed card has the id of its message.
      id: reminder.id,
      role: 'assistant',
      text: 'Here’s your reminder. Confirm it and I’ll save it.',
      proposedAction: reminderAction,
      actionStatus: 'confirmed',
    },
    { role: 'user', text: 'sold two shakes to Ana today' },
    {
      role: 'assistant',
      text: 'Here’s the sale to Ana Robles. Confirm it and I’ll save it.',
      proposedAction: saleAction,
      actionStatus: 'proposed',
    },
  ].map((message, index) => ({
    id: randomUUID(),
    at: addMinutes(toInstant(yesterday, '18:30'), index),
    ...message,
  }));

  return { messages, reminder };
}
