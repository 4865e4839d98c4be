import { buildAppointmentAction, buildReminderAction, buildSaleAction } from '../../../test/chatFactories';
import { buildContact, buildProduct } from '../../../test/factories';
import { hasValidAction, hasValidQuery } from './chatCardSchema';

const saleAction = buildSaleAction(buildContact(), buildProduct());

test.each([
  ['a sale without a client or lines', { ...saleAction, contactIds: [], lines: [] }],
  ['an appointment without a date or time', buildAppointmentAction({ date: null, time: null })],
  ['a reminder with selections', buildReminderAction({ selections: { contactId: null, time: '08:15' } })],
  ['an unknown extra field', { ...saleAction, discount: '5' }],
])('accepts %s', (_description, proposedAction) => {
  expect(hasValidAction({ proposedAction })).toBe(true);
});

test.each([
  ['an empty object', {}],
  ['an unknown type', { ...saleAction, type: 'payment' }],
  ['null contactIds', { ...saleAction, contactIds: null }],
  ['a null line', { ...saleAction, lines: [null] }],
  ['a non-numeric price', { ...saleAction, lines: [{ productIds: [], qty: 1, unitPrice: 'free' }] }],
  ['a date that does not exist', buildAppointmentAction({ date: '2027-02-30' })],
  ['a title that is an object', buildAppointmentAction({ title: {} })],
  ['an invalid selected time', buildReminderAction({ selections: { time: 'noon' } })],
])('rejects %s', (_description, proposedAction) => {
  expect(hasValidAction({ proposedAction })).toBe(false);
});

test.each([
  { type: 'constructor' },
  { type: 'stock' },
  { type: 'agenda', date: null },
  { type: 'monthTotals', month: '2027-13' },
])('rejects the query %j', (query) => {
  expect(hasValidQuery({ query })).toBe(false);
});
