/** Builders of the assistant's proposed actions. The default date is that of factories.js. */
import { buildChatMessage } from './factories';

export function buildSaleAction(contact, product, { qty = 2, ...overrides } = {}) {
  const lines = [{ productIds: [product.id], qty }];
  return { type: 'sale', contactIds: [contact.id], date: '2027-03-10', lines, ...overrides };
}

export function buildAppointmentAction(overrides) {
  return {
    type: 'appointment',
    contactIds: [],
    date: '2027-03-12',
    time: '16:00',
    title: 'Demo',
    ...overrides,
  };
}

export function buildReminderAction(overrides) {
  return {
    type: 'reminder',
    contactIds: [],
    date: '2027-03-11',
    time: '10:00',
    text: 'Place my order',
    ...overrides,
  };
}

export function buildActionMessage(proposedAction, overrides) {
  return buildChatMessage({
    role: 'assistant',
    text: 'Here it is.',
    proposedAction,
    actionStatus: 'proposed',
    ...overrides,
  });
}
