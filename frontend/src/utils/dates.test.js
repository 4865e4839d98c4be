import {
  addDays,
  addMinutes,
  addMonths,
  addMonthsToDate,
  countDaysBetween,
  countDaysInMonth,
  getDayRange,
  listMonthsEndingAt,
  parseDateText,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './dates';

test.each([
  ['America/Mexico_City', '2027-01-31', '21:30'],
  ['Europe/Madrid', '2027-02-01', '04:30'],
  ['Asia/Kathmandu', '2027-02-01', '09:15'],
])('reads 2027-02-01T03:30Z in %s as %s %s', (timeZone, expectedDate, expectedTime) => {
  setTimeZone(timeZone);

  expect(toLocalDate('2027-02-01T03:30:00.000Z')).toBe(expectedDate);
  expect(toLocalTime('2027-02-01T03:30:00.000Z')).toBe(expectedTime);
});

test('converts a local date and time to UTC', () => {
  setTimeZone('America/Bogota');

  expect(toInstant('2028-02-29', '21:00')).toBe('2028-03-01T02:00:00.000Z');
});

test('bounds the 23-hour day on which daylight saving starts', () => {
  setTimeZone('Europe/Madrid');

  expect(getDayRange('2027-03-28')).toEqual({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
});

test('starts a day that has no midnight at 01:00', () => {
  setTimeZone('America/Santiago');

  expect(getDayRange('2027-09-05').start).toBe('2027-09-05T04:00:00.000Z');
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('adds minutes across midnight', () => {
  expect(addMinutes('2027-03-10T00:15:00.000Z', -30)).toBe('2027-03-09T23:45:00.000Z');
});

test('adds months across a year boundary', () => {
  expect(addMonths('2027-02', -3)).toBe('2026-11');
});

test('clamps a date to the end of a shorter month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

test('lists consecutive months, oldest first', () => {
  expect(listMonthsEndingAt('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('counts whole days across a daylight saving change', () => {
  setTimeZone('Europe/Madrid');

  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('counts 29 days in a leap February', () => {
  expect(countDaysInMonth('2028-02')).toBe(29);
});

test.each([
  ['10/03/2027', ['DD/MM/YYYY', 'MM/DD/YYYY'], 'es', '2027-03-10'],
  ['5 marzo 2027', ['D MMMM YYYY'], 'es', '2027-03-05'],
  ['March 5, 2027', ['MMMM D, YYYY'], 'en', '2027-03-05'],
  ['31/02/2027', ['DD/MM/YYYY'], 'es', null],
])('parses %s with %j in %s as %s', (text, formats, language, expected) => {
  expect(parseDateText(text, formats, language)).toBe(expected);
});
