/** A sale stores `unpaidAmount`. Its form shows that as a `paymentStatus` and, when partial, a `paidAmount`. */
import isEqual from 'fast-deep-equal';

import { roundToCurrency } from '../utils/currency';
import { isPositiveDecimal, isZeroDecimal, subtractDecimals } from '../utils/decimal';
import { computeTotals } from './saleTotals';

export const PAYMENT_STATUSES = ['paid', 'partial', 'unpaid'];

/** @typedef {{paymentStatus: 'paid' | 'partial' | 'unpaid', paidAmount?: string}} SalePayment */

/** Returns the payable total. Unrounded, 3 units at 16.6667 would leave 0.0001 owed after a payment of 50. */
export function computeAmountDue(lines, currency) {
  return roundToCurrency(computeTotals(lines).amount, currency);
}

/** The result is negative when `paidAmount` exceeds `amountDue`. */
export function computeUnpaidAmount(amountDue, { paymentStatus, paidAmount }) {
  if (paymentStatus === 'partial') {
    return subtractDecimals(amountDue, paidAmount);
  }
  return paymentStatus === 'paid' ? '0' : amountDue;
}

function computePaidAmount(sale, currency) {
  return subtractDecimals(computeAmountDue(sale.lines, currency), sale.unpaidAmount);
}

/** Returns by how much the payment at the time of `sale` exceeds `amountDue`, or null when it does not. */
export function computeRefundAmount(sale, amountDue, currency) {
  const refundAmount = subtractDecimals(computePaidAmount(sale, currency), amountDue);
  return isPositiveDecimal(refundAmount) ? refundAmount : null;
}

/** @returns {SalePayment} What was paid at the time of `sale`, without later payments. */
export function getSalePayment(sale, currency) {
  if (isZeroDecimal(sale.unpaidAmount ?? '0')) {
    return { paymentStatus: 'paid' };
  }
  const paidAmount = computePaidAmount(sale, currency);
  return isPositiveDecimal(paidAmount)
    ? { paymentStatus: 'partial', paidAmount }
    : { paymentStatus: 'unpaid' };
}

/** Returns whether an edit changed the total of `original` without changing what was paid. */
export function isPaymentOutdated(original, edited, currency) {
  return (
    computeAmountDue(original.lines, currency) !== computeAmountDue(edited.lines, currency) &&
    isEqual(getSalePayment(original, currency), getSalePayment(edited, currency))
  );
}

/**
 * Returns the likely payments once the total of `sale` changes to `amountDue`. What was paid before is one of
 * them while it is a part of `amountDue`.
 *
 * @returns {SalePayment[]}
 */
export function listPaymentOptions(sale, amountDue, currency) {
  const paidAmount = computePaidAmount(sale, currency);
  const isPartial =
    isPositiveDecimal(paidAmount) && isPositiveDecimal(subtractDecimals(amountDue, paidAmount));
  return [
    { paymentStatus: 'paid' },
    ...(isPartial ? [{ paymentStatus: 'partial', paidAmount }] : []),
    { paymentStatus: 'unpaid' },
  ];
}
