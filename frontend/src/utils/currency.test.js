import { formatAmountInput, roundToCurrency } from './currency';

test.each([
  ['50.0001', 'USD', '50'],
  ['1.005', 'USD', '1.01'],
  ['32990.5', 'CLP', '32991'],
])('rounds %s %s to %s', (amount, currency, expected) => {
  expect(roundToCurrency(amount, currency)).toBe(expected);
});

test.each([
  ['42', 'USD', 'en-US', '42.00'],
  ['18.5', 'EUR', 'es-ES', '18,50'],
  ['16.6667', 'USD', 'en-US', '16.6667'],
  ['32990.00', 'CLP', 'es-CL', '32990'],
])('the input text of %s %s in %s is %s', (amount, currency, localeTag, expected) => {
  expect(formatAmountInput(amount, currency, localeTag)).toBe(expected);
});
