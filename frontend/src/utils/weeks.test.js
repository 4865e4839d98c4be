import { listWeekDates } from './weeks';

test('starts the week on a Sunday when weeks start on Sunday', () => {
  expect(listWeekDates('2027-03-14', 0)[0]).toBe('2027-03-14');
});

test('ends the week on a Sunday when weeks start on Monday', () => {
  setTimeZone('America/Mexico_City');

  const dates = listWeekDates('2027-03-14', 1);

  expect([dates[0], dates[6]]).toEqual(['2027-03-08', '2027-03-14']);
});
