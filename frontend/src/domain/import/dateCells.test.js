import { findMonthInTitle, parseDateCell, parseExpiryCell } from './dateCells';

test.each([
  '2026-12-09',
  '2026/12/9',
  '20261209',
  '2026-12-09T23:30:00-06:00',
  '9/12/26',
  '09.12.2026',
  '9-12-2026 4:30 PM',
  'Dec 9, 2026',
  '9-Dec-26',
  'Wednesday, December 9th, 2026',
  '9 dic. 2026',
  'miércoles, 9 de diciembre de 2026',
  '46365',
  46365.75,
])('reads %j as 2026-12-09 in a day-first column', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBe('2026-12-09');
});

test.each(['31/02/2026', '12/25/2026', '9/12', '2026', '42', 'soon'])(
  'returns null for %s in a day-first column',
  (cell) => {
    expect(parseDateCell(cell, 'dayFirst')).toBeNull();
  },
);

test.each(['02/2028', '2028-02', 'febrero 2028', 'Feb-28', '2/28'])(
  'reads the expiry %s as the last day of that month',
  (cell) => {
    expect(parseExpiryCell(cell, 'dayFirst')).toBe('2028-02-29');
  },
);

test.each([
  ['Genealogy report, December 2026', '2026-12'],
  ['Volumen de diciembre de 2026', '2026-12'],
  ['Printed 05/01/2027', null],
  ['Report of December 31', null],
  ['Printed 2027-01-05', null],
])('finds in the title "%s" the month %s', (title, expected) => {
  expect(findMonthInTitle(title)).toBe(expected);
});
