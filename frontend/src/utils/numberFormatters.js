import { roundDecimal } from './decimal';
import { formatNumberInput } from './numberInput';

const POINTS_FRACTION_DIGITS = 2;

/** Returns functions that format decimal strings and integers for display. */
export function createNumberFormatters({ localeTag, currency }) {
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: POINTS_FRACTION_DIGITS });
  const currencyFormat = new Intl.NumberFormat(localeTag, { style: 'currency', currency });
  const wholeCurrencyFormat = new Intl.NumberFormat(localeTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const currencyFractionDigits = currencyFormat.resolvedOptions().maximumFractionDigits;

  // Rounding before the conversion to a binary number keeps halves such as 1.005 exact.
  const roundToNumber = (value, fractionDigits) => Number(roundDecimal(value, fractionDigits));

  return {
    currencySymbol: wholeCurrencyFormat.format(0).replace(numberFormat.format(0), '').trim(),

    /** 1,620 or 47.9 */
    formatNumber: (value) => numberFormat.format(roundToNumber(value, POINTS_FRACTION_DIGITS)),

    /** $84.00 */
    formatCurrency: (amount) => currencyFormat.format(roundToNumber(amount, currencyFractionDigits)),

    /** $84 for a whole amount, otherwise $84.50 */
    formatShortCurrency(amount) {
      const roundedAmount = roundToNumber(amount, currencyFractionDigits);
      const format = Number.isInteger(roundedAmount) ? wholeCurrencyFormat : currencyFormat;
      return format.format(roundedAmount);
    },

    /** The editable text of a form field; empty for a missing value. */
    formatInput: (value) => formatNumberInput(value ?? '', localeTag),
  };
}
