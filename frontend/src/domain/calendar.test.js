import { buildAppointment, buildRecords, buildReminder } from '../../test/factories';
import { toInstant } from '../utils/dates';
import { getAgenda, listMarkedDates } from './calendar';

const TODAY = '2027-03-10';
const overdueReminder = buildReminder({ text: 'Overdue', dueAt: '2027-03-08T09:00:00.000Z' });

const listTitles = (records, date) => getAgenda(records, date, TODAY).items.map((item) => item.title);

test('lists a day’s appointments and reminders in time order', () => {
  const records = buildRecords({
    appointment: [
      buildAppointment({ title: 'Late', startsAt: '2027-03-10T23:59:00.000Z' }),
      buildAppointment({ title: 'Next day', startsAt: '2027-03-11T00:00:00.000Z' }),
    ],
    reminder: [buildReminder({ text: 'Early', dueAt: '2027-03-10T00:00:00.000Z' })],
  });

  expect(listTitles(records, TODAY)).toEqual(['Early', 'Late']);
});

test('lists a cancelled appointment without counting it', () => {
  const appointment = ['scheduled', 'done', 'cancelled'].map((status) => buildAppointment({ status }));

  const agenda = getAgenda(buildRecords({ appointment }), TODAY, TODAY);

  expect(agenda.items).toHaveLength(3);
  expect(agenda).toMatchObject({ openCount: 1, doneCount: 1 });
});

test.each([
  ['2027-03-08', [{ isOverdue: true }]],
  ['2027-03-09', []],
  [TODAY, [{ isOverdue: true }]],
  ['2027-03-11', []],
])('an open reminder of March 8 gives %s the items %j', (date, expected) => {
  expect(getAgenda(buildRecords({ reminder: [overdueReminder] }), date, TODAY).items).toMatchObject(expected);
});

test('marks today when a reminder is overdue', () => {
  expect(listMarkedDates(buildRecords({ reminder: [overdueReminder] }), TODAY)).toEqual([
    '2027-03-08',
    TODAY,
  ]);
});

test('does not mark the day of a cancelled appointment', () => {
  const appointment = [
    buildAppointment({ startsAt: '2027-03-12T09:00:00.000Z' }),
    buildAppointment({ startsAt: '2027-03-13T09:00:00.000Z', status: 'cancelled' }),
  ];

  expect(listMarkedDates(buildRecords({ appointment }), TODAY)).toEqual(['2027-03-12']);
});

test.each(['America/Bogota', 'Europe/Madrid'])(
  'keeps a leap day reminder on February 29 in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const records = buildRecords({
      reminder: [buildReminder({ text: 'Leap day', dueAt: toInstant('2028-02-29', '09:00') })],
    });

    expect(listMarkedDates(records, TODAY)).toEqual(['2028-02-29']);
    expect(listTitles(records, '2028-02-29')).toEqual(['Leap day']);
  },
);
