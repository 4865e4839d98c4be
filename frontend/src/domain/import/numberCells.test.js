import { parseNumberCell } from './numberCells';

test.each([
  ['$1,100.00', '.', '1100'],
  ['MX$ 1,250.50', '.', '1250.5'],
  ['S/. 45.90', '.', '45.9'],
  ['1.250,00 €', ',', '1250'],
  ['1\u00a0250,5\u00a0EUR', ',', '1250.5'],
  ['$32.990.-', ',', '32990'],
  ['30 días', ',', '30'],
  [' $ -  ', '.', '0'],
  ['($12.00)', '.', '-12'],
  ['-$12.00', '.', '-12'],
  ['2.5E+01', '.', '25'],
  ['33.3333333', '.', '33.3333'],
  [0.1 + 0.2, ',', '0.3'],
])('reads %j with the separator "%s" as %s', (cell, decimalSeparator, expected) => {
  expect(parseNumberCell(cell, decimalSeparator)).toBe(expected);
});

test.each(['consultar', '#DIV/0!', 'NaN', 'about 12', '25%', '2k', '2 x 10', '$'])(
  'returns null for %s',
  (cell) => {
    expect(parseNumberCell(cell, '.')).toBeNull();
  },
);
