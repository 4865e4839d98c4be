/**
 * Exact arithmetic for money and points. Arguments are decimal strings or integers. Results are decimal
 * strings without an exponent or trailing zeros.
 */
import { Big } from 'big.js';

import { MAX_FRACTION_DIGITS } from '../constants/limits';

const NONZERO_DIGIT = /[1-9]/;

export function normalizeDecimal(value) {
  return new Big(value).toFixed();
}

export function subtractDecimals(left, right) {
  return new Big(left).minus(right).toFixed();
}

export function multiplyDecimals(left, right) {
  return new Big(left).times(right).toFixed();
}

/** The quotient has at most 20 decimal places. Throws when `divisor` is 0. */
export function divideDecimals(dividend, divisor) {
  return new Big(dividend).div(divisor).toFixed();
}

/** Rounds half away from zero. */
export function roundDecimal(value, decimalPlaces) {
  return new Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed();
}

/** Rounds away from zero. */
export function roundDecimalUp(value, decimalPlaces) {
  return new Big(value).round(decimalPlaces, Big.roundUp).toFixed();
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareDecimals(left, right) {
  return new Big(left).cmp(right);
}

export function getMaxDecimal(left, right) {
  return normalizeDecimal(compareDecimals(left, right) >= 0 ? left : right);
}

/** Does not parse `value`, so it is cheap enough for loops over all records. */
export function isZeroDecimal(value) {
  return !NONZERO_DIGIT.test(value);
}

export function isPositiveDecimal(value) {
  return new Big(value).gt(0);
}

export function isNegativeDecimal(value) {
  return new Big(value).lt(0);
}

export function sumDecimals(values) {
  let sum = new Big(0);
  for (const value of values) {
    sum = sum.plus(value);
  }
  return sum.toFixed();
}

/**
 * Converts a decimal string to a BigInt count of ten-thousandths. Loops over all records add and compare
 * these, which is as exact as big.js and several times faster. Records have at most four decimal places;
 * further digits are dropped.
 */
export function toFixedPoint(value) {
  const [integerDigits, fractionDigits = ''] = value.split('.');
  return BigInt(
    integerDigits + fractionDigits.padEnd(MAX_FRACTION_DIGITS, '0').slice(0, MAX_FRACTION_DIGITS),
  );
}

export function fromFixedPoint(fixedPoint) {
  return normalizeDecimal(`${fixedPoint}e-${MAX_FRACTION_DIGITS}`);
}
