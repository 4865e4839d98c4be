import { weakMapMemoize } from 'reselect';

import { normalizeDecimal, roundDecimal } from './decimal';
import { formatNumberInput } from './numberInput';

/** Returns 2 for USD and 0 for CLP. */
const getCurrencyFractionDigits = weakMapMemoize(
  (currency) =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits,
);

/** Rounds `amount` to the smallest unit of `currency`. */
export function roundToCurrency(amount, currency) {
  return roundDecimal(amount, getCurrencyFractionDigits(currency));
}

/** Returns `amount` as editable text with at least the fraction digits of `currency`, such as 18.50. */
export function formatAmountInput(amount, currency, localeTag) {
  const [integerDigits, fractionDigits = ''] = normalizeDecimal(amount).split('.');
  const paddedDigits = fractionDigits.padEnd(getCurrencyFractionDigits(currency), '0');
  return formatNumberInput(paddedDigits ? `${integerDigits}.${paddedDigits}` : integerDigits, localeTag);
}
