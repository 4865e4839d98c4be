import { createNumberFormatters } from './numberFormatters';

const usFormatters = createNumberFormatters({ localeTag: 'en-US', currency: 'USD' });

test.each([
  ['1.005', '$1.01'],
  ['-24', '-$24.00'],
  ['-0.001', '$0.00'],
  ['999999999999.99', '$999,999,999,999.99'],
])('formats the amount %s as %s', (amount, expected) => {
  expect(usFormatters.formatCurrency(amount)).toBe(expected);
});

test.each([
  ['20.00', '$20'],
  ['20.5', '$20.50'],
])('formats the short amount %s as %s', (amount, expected) => {
  expect(usFormatters.formatShortCurrency(amount)).toBe(expected);
});

test('formats a currency that has no minor unit', () => {
  const { formatCurrency } = createNumberFormatters({ localeTag: 'es-CL', currency: 'CLP' });

  expect(formatCurrency('65980')).toBe('$65.980');
});

test('extracts a currency symbol that follows the amount', () => {
  expect(createNumberFormatters({ localeTag: 'es-ES', currency: 'EUR' }).currencySymbol).toBe('€');
});
