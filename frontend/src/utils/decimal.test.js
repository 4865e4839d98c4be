import {
  compareDecimals,
  fromFixedPoint,
  isZeroDecimal,
  multiplyDecimals,
  roundDecimalUp,
  subtractDecimals,
  sumDecimals,
  toFixedPoint,
} from './decimal';

test('sums without binary rounding errors', () => {
  expect(sumDecimals(['0.1', '0.2'])).toBe('0.3');
});

test('writes a very large result without an exponent', () => {
  expect(multiplyDecimals('999999999999', '10000000000')).toBe('9999999999990000000000');
});

test('writes a zero result without a sign', () => {
  expect(subtractDecimals('-1.50', '-1.5')).toBe('0');
});

test('compares by value, not by text', () => {
  expect(compareDecimals('9', '10.00')).toBe(-1);
});

test('rounds any fraction up', () => {
  expect(roundDecimalUp('40.0001', 0)).toBe('41');
});

test.each([
  ['0', true],
  ['0.0000', true],
  ['0.0001', false],
  ['100', false],
])('isZeroDecimal(%s) is %s', (value, expected) => {
  expect(isZeroDecimal(value)).toBe(expected);
});

test.each(['0', '18.75', '-0.5', '0.0001', '999999999999.9999'])(
  '%s is unchanged by a fixed-point round trip',
  (value) => {
    expect(fromFixedPoint(toFixedPoint(value))).toBe(value);
  },
);
