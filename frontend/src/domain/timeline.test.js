import {
  buildAppointment,
  buildInteraction,
  buildPayment,
  buildRecords,
  buildReminder,
  buildSale,
} from '../../test/factories';
import { groupTimelineByMonth, listTimeline } from './timeline';

const contactId = 'ana';

const listEntries = (recordLists) =>
  listTimeline(buildRecords(recordLists), contactId).map(({ entity, date }) => [entity, date]);

test('merges every kind of record by date, newest first', () => {
  const entries = listEntries({
    sale: [buildSale({ contactId, date: '2027-02-16' }), buildSale({ contactId: 'greg' })],
    payment: [buildPayment({ contactId, date: '2027-03-01' })],
    interaction: [buildInteraction({ contactId, at: '2027-02-26T18:00:00.000Z' })],
    appointment: [buildAppointment({ contactId, startsAt: '2027-02-09T10:00:00.000Z' })],
    reminder: [buildReminder({ contactId, dueAt: '2027-04-01T10:00:00.000Z' })],
  });

  expect(entries).toEqual([
    ['reminder', '2027-04-01'],
    ['payment', '2027-03-01'],
    ['interaction', '2027-02-26'],
    ['sale', '2027-02-16'],
    ['appointment', '2027-02-09'],
  ]);
});

test('orders the entries of one local date by time', () => {
  setTimeZone('America/Mexico_City');

  const entries = listEntries({
    sale: [buildSale({ contactId, date: '2027-01-31', createdAt: '2027-02-01T03:30:00.000Z' })],
    interaction: [buildInteraction({ contactId, at: '2027-02-01T03:00:00.000Z' })],
  });

  expect(entries).toEqual([
    ['sale', '2027-01-31'],
    ['interaction', '2027-01-31'],
  ]);
});

test('groups the same month of two years separately', () => {
  const entries = [{ date: '2027-02-16' }, { date: '2027-02-09' }, { date: '2026-02-20' }];

  expect(groupTimelineByMonth(entries)).toEqual([
    { month: '2027-02', entries: [{ date: '2027-02-16' }, { date: '2027-02-09' }] },
    { month: '2026-02', entries: [{ date: '2026-02-20' }] },
  ]);
});
