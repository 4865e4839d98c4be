import { buildReminder } from '../../test/factories';
import { buildReminderEdits, reopenRescheduledItem } from './agendaEdits';

const NOW = '2027-03-10T15:00:00.000Z';

/** Returns the payload that saves `fields` to a completed reminder that was due at `dueAt`. */
function buildPayload(dueAt, fields) {
  const original = buildReminder({ id: 'order', status: 'done', dueAt });
  const submission = { id: 'order', original, fields: { dueAt, ...fields } };
  return buildReminderEdits(reopenRescheduledItem('reminder', submission, NOW))[0].payload;
}

test('reopens a completed item that moves to a future time', () => {
  const payload = buildPayload('2027-03-10T09:00:00.000Z', { dueAt: '2027-03-10T18:00:00.000Z' });

  expect(payload).toEqual({ id: 'order', dueAt: '2027-03-10T18:00:00.000Z', status: 'open' });
});

test('keeps an item completed when it moves to another past time', () => {
  const payload = buildPayload('2027-03-10T09:00:00.000Z', { dueAt: '2027-03-10T11:00:00.000Z' });

  expect(payload).toEqual({ id: 'order', dueAt: '2027-03-10T11:00:00.000Z' });
});

test('keeps a future item completed when only its text changes', () => {
  expect(buildPayload('2027-03-12T09:00:00.000Z', { text: 'Pay' })).toEqual({ id: 'order', text: 'Pay' });
});
