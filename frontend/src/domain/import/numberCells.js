import { MAX_FRACTION_DIGITS } from '../../constants/limits';
import { roundDecimal } from '../../utils/decimal';
import { parseNumberStrictly } from '../../utils/numberInput';
import { getCellText } from './cellText';

const CURRENCY =
  '[a-z]{0,3}\\$|[€£¥₡₲₱₹]|s/\\.?|bs\\.?|gs\\.?|usd|eur|gbp|cad|mxn|cop|clp|ars|pen|brl|gtq|dop|crc|bob|uyu|pyg|hnl';
const UNIT =
  'm\\.?n\\.?|pesos|euros?|pts?\\.?|points?|puntos?|pv|vp|days?|d[ií]as?|units?|unidad(?:es)?|uds?\\.?|pcs|pzas?|c/u';
const PREFIX_PATTERN = new RegExp(`^(-?)(?:(?:${CURRENCY}|q|l)\\s*){1,2}`, 'i');
const SUFFIX_PATTERN = new RegExp(`(?:${CURRENCY}|${UNIT})$`, 'i');
// Chilean prices end in a point and a dash: $32.990.-
const CLOSING_DASH_PATTERN = /[.,]-$/;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.*)\)$/;
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;

function parseAmountText(text, decimalSeparator) {
  const amountText = text
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1')
    .replace(PREFIX_PATTERN, '$1')
    .replace(SUFFIX_PATTERN, '')
    .replace(CLOSING_DASH_PATTERN, '')
    .trim();
  // Excel's accounting format writes zero as a currency sign and a dash.
  if (amountText === '-' && text !== '-') {
    return '0';
  }
  if (EXPONENT_PATTERN.test(amountText)) {
    return amountText.replace(',', '.');
  }
  return parseNumberStrictly(amountText, decimalSeparator);
}

/**
 * Returns the cell as a decimal string, or null when it is not a number with this `decimalSeparator`.
 * A formula's result such as 33.333333 is rounded to the precision that records store.
 */
export function parseNumberCell(cell, decimalSeparator) {
  const value = typeof cell === 'number' ? cell : parseAmountText(getCellText(cell), decimalSeparator);
  return value === null ? null : roundDecimal(value, MAX_FRACTION_DIGITS);
}
