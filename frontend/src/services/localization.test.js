import { getCalendars, getLocales } from 'expo-localization';

import { localization } from './localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('the locale tag uses the Region setting', () => {
  getLocales.mockReturnValue([{ languageTag: 'es-419', languageCode: 'es', regionCode: 'CL' }]);

  expect(localization.getLocaleTag()).toBe('es-CL');
});

test('the locale tag is the language tag on a phone without a region', () => {
  getLocales.mockReturnValue([{ languageTag: 'es', languageCode: 'es', regionCode: null }]);

  expect(localization.getLocaleTag()).toBe('es');
});

test.each([
  [1, 0],
  [2, 1],
  [null, 0],
])('the system’s first weekday %s has index %d', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(localization.getFirstWeekdayIndex()).toBe(expected);
});
