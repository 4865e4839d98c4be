import { createDateFormatters } from './dateFormatters';
import { createI18n } from './i18n';

const today = '2027-03-10';
const usFormatters = createDateFormatters({ localeTag: 'en-US', today, t: createI18n('en').t });

test.each([
  ['2027-03-10', 'Today, March 10'],
  ['2027-03-09', 'Yesterday, March 9'],
  ['2027-03-20', 'March 20'],
  ['2028-02-29', 'February 29, 2028'],
])('formats the day %s as %s', (date, expected) => {
  expect(usFormatters.formatDay(date)).toBe(expected);
});

test('formats a date as the same day west of UTC', () => {
  setTimeZone('America/Mexico_City');

  expect(usFormatters.formatShortDate('2027-02-01')).toBe('Feb 1');
});

test('formats an instant in the time zone of the device', () => {
  setTimeZone('America/Mexico_City');

  expect(usFormatters.formatDateTime('2027-02-01T03:30:00.000Z')).toMatch(/^Jan 31, 9:30\sPM$/);
});

test('capitalizes a full date in Spanish', () => {
  const { formatFullDate } = createDateFormatters({ localeTag: 'es-MX', today, t: createI18n('es').t });

  expect(formatFullDate(today)).toBe('Miércoles, 10 de marzo');
});
