const UNITS = ['none', 'thousand', 'million', 'billion', 'trillion'];
const UNIT_FACTOR = 1000;
const MIN_ROUNDED_VALUE = 100;
const MIN_SCALED_VALUE = 100_000;
const SIGNIFICANT_DIGIT_COUNT = 3;

/**
 * Shortens a decimal that is 0 or more for a chart label: '184200000' becomes 184 million. Hermes on iOS has
 * no compact notation in Intl.NumberFormat.
 *
 * @returns {{value: number, unit: 'none' | 'thousand' | 'million' | 'billion' | 'trillion'}}
 */
export function toCompactNumber(decimal) {
  const exactValue = Number(decimal);
  const roundedValue = exactValue < MIN_ROUNDED_VALUE ? exactValue : Math.round(exactValue);
  if (roundedValue < MIN_SCALED_VALUE) {
    return { value: roundedValue, unit: 'none' };
  }

  let value = Number(roundedValue.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  let unitIndex = 0;
  while (value >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  return { value, unit: UNITS[unitIndex] };
}
