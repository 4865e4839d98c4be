import { formatPhone, normalizePhone } from './phone';

describe('normalizePhone', () => {
  test.each([
    ['(202) 555-0143', 'US', '+12025550143'],
    ['55 5550 0142', 'MX', '+525555500142'],
    ['+34 612 34 56 78', 'US', '+34612345678'],
    ['(+34) 612 34 56 78', 'US', '+34612345678'],
    ['0034 612 34 56 78', 'MX', '+34612345678'],
    ['\u202a+1 202 555 0143\u202c', 'MX', '+12025550143'],
    ['+1 202 555 0143', null, '+12025550143'],
  ])('reads %s in %s as %s', (text, countryCode, expected) => {
    expect(normalizePhone(text, countryCode)).toBe(expected);
  });

  test.each([
    '+52 1 55 5550 0142',
    '5215555500142',
    '044 55 5550 0142',
    '045 55 5550 0142',
    '01 55 5550 0142',
  ])('removes the retired Mexican prefix from %s', (text) => {
    expect(normalizePhone(text, 'MX')).toBe('+525555500142');
  });

  test.each(['', 'ask her sister', '555-0143', '202 555 0111 / 202 555 0122'])(
    'returns null for "%s"',
    (text) => {
      expect(normalizePhone(text, 'US')).toBeNull();
    },
  );

  test('returns null for a national number without countryCode', () => {
    expect(normalizePhone('202 555 0143', null)).toBeNull();
  });
});

describe('formatPhone', () => {
  test('groups the digits of an international number', () => {
    expect(formatPhone('+525555500142')).toBe('+52 55 5550 0142');
  });

  test('returns other text unchanged', () => {
    expect(formatPhone('555-0143')).toBe('555-0143');
  });
});
