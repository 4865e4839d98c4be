import Big from 'big.js';
import fc from 'fast-check';

import { formatNumberInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  test.each([
    ['18,75', 'es-ES', '18.75'],
    ['32.990', 'es-CL', '32990'],
    ['32.990', 'en-US', '32.99'],
    ['1,250', 'es-MX', '1250'],
    ['1,250', 'es-ES', '1.25'],
    ['1.250.000,50', 'es-CO', '1250000.5'],
    ['1 250,50', 'fr-FR', '1250.5'],
    ["1'250,000.50", 'es-MX', '1250000.5'],
    ['12,50,000', 'en-IN', '1250000'],
  ])('reads %s in %s as %s', (text, localeTag, expected) => {
    expect(parseNumberInput(text, localeTag)).toBe(expected);
  });

  test.each([
    ['18.75', 'es-ES', '18.75'],
    ['0.500', 'es-ES', '0.5'],
    ['1,250.50', 'es-ES', '1250.5'],
    ['18,75', 'en-US', '18.75'],
    ['1.250.000', 'en-US', '1250000'],
  ])('accepts %s in %s, because it can only mean %s', (text, localeTag, expected) => {
    expect(parseNumberInput(text, localeTag)).toBe(expected);
  });

  test.each([
    [' 007 ', '7'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['3.00', '3'],
    ['-4.50', '-4.5'],
    ['-0', '0'],
  ])('returns "%s" in the canonical form %s', (text, expected) => {
    expect(parseNumberInput(text, 'en-US')).toBe(expected);
  });

  test.each(['', ' ', '.', '-', 'abc', '12abc', '1e3', '1,2,3', '1.2.3', '12 5', '1,25.5', '0x10'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumberInput(text, 'en-US')).toBeNull();
    },
  );

  test('gives total 56.25 and profit 22.65 for 3 units at 18,75 with cost 11,20 in es-ES', () => {
    const price = new Big(parseNumberInput('18,75', 'es-ES'));
    const cost = new Big(parseNumberInput('11,20', 'es-ES'));

    expect(price.times(3).toFixed()).toBe('56.25');
    expect(price.minus(cost).times(3).toFixed()).toBe('22.65');
  });
});

describe('formatNumberInput', () => {
  test('uses the decimal separator of the locale and no grouping', () => {
    expect(formatNumberInput('1250.5', 'es-ES')).toBe('1250,5');
  });

  test('keeps the es-CL price 32.990 when a form is reopened and saved', () => {
    const reopenedText = formatNumberInput(parseNumberInput('32.990', 'es-CL'), 'es-CL');

    expect(parseNumberInput(reopenedText, 'es-CL')).toBe('32990');
  });

  test('round-trips every stored decimal', () => {
    const decimals = fc.bigInt(0n, 10n ** 16n - 1n).map((units) => new Big(`${units}e-4`).toFixed());
    const localeTags = fc.constantFrom('en-US', 'es-ES', 'es-CL', 'es-MX', 'fr-FR', 'de-CH', 'ar-EG');

    fc.assert(
      fc.property(decimals, localeTags, (decimal, localeTag) => {
        expect(parseNumberInput(formatNumberInput(decimal, localeTag), localeTag)).toBe(decimal);
      }),
      { seed: 1 },
    );
  });
});
