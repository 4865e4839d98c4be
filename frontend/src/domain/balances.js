import { compareValues } from '../utils/collections';
import {
  compareDecimals,
  fromFixedPoint,
  isZeroDecimal,
  subtractDecimals,
  toFixedPoint,
} from '../utils/decimal';
import { createMemoCache } from '../utils/memoCache';
import { compareChronologically } from './ordering';
import { getBusiness, listRecords, listRecordsBy } from './records';
import { computeAmountDue } from './salePayment';
import { sumLineField } from './saleTotals';

/**
 * @typedef {object} Balance At least one of the two amounts is '0'.
 * @property {string} owedAmount
 * @property {string} creditAmount What the contact has overpaid.
 * @property {{sale: object, owedAmount: string}[]} unpaidSales What payments have not covered, oldest first.
 */

const SETTLED_BALANCE = Object.freeze({ owedAmount: '0', creditAmount: '0', unpaidSales: [] });

/** `unpaidAmount` exceeds the total when one phone set it while another removed units from the sale. */
export function getUnpaidAmount({ lines, unpaidAmount }, currency) {
  const isAboveTotal = toFixedPoint(unpaidAmount) > sumLineField(lines, 'unitPrice');
  return isAboveTotal ? computeAmountDue(lines, currency) : unpaidAmount;
}

/** Payments apply to the oldest sale first. */
function computeBalance(sales, payments, currency) {
  const creditSales = sales.filter((sale) => !isZeroDecimal(sale.unpaidAmount));
  if (creditSales.length === 0 && payments.length === 0) {
    return SETTLED_BALANCE;
  }

  let unappliedAmount = payments.reduce((sum, payment) => sum + toFixedPoint(payment.amount), 0n);
  let owedAmount = 0n;
  const unpaidSales = [];
  for (const sale of creditSales.sort(compareChronologically)) {
    const uncoveredAmount = toFixedPoint(getUnpaidAmount(sale, currency)) - unappliedAmount;
    if (uncoveredAmount > 0n) {
      unpaidSales.push({ sale, owedAmount: fromFixedPoint(uncoveredAmount) });
      owedAmount += uncoveredAmount;
      unappliedAmount = 0n;
    } else {
      unappliedAmount = -uncoveredAmount;
    }
  }
  return {
    owedAmount: fromFixedPoint(owedAmount),
    creditAmount: fromFixedPoint(unappliedAmount),
    unpaidSales,
  };
}

const memoizeBalance = createMemoCache();

/** @returns {Balance} */
export function getBalance(records, contactId) {
  const sales = listRecordsBy(records, 'sale', 'contactId', contactId);
  const payments = listRecordsBy(records, 'payment', 'contactId', contactId);
  const { currency } = getBusiness(records);
  return memoizeBalance(sales, [payments, currency], () => computeBalance(sales, payments, currency));
}

/**
 * Returns the balance of `payment.contactId` without `payment` and with it. A stored payment with the same
 * id counts in neither.
 *
 * @returns {{before: Balance, after: Balance}}
 */
export function previewPayment(records, payment) {
  const sales = listRecordsBy(records, 'sale', 'contactId', payment.contactId);
  const payments = listRecordsBy(records, 'payment', 'contactId', payment.contactId);
  const otherPayments = payments.filter(({ id }) => id !== payment.id);
  const { currency } = getBusiness(records);
  return {
    before: computeBalance(sales, otherPayments, currency),
    after: computeBalance(sales, [...otherPayments, payment], currency),
  };
}

/** Returns the part of `balance` that is owed for `sale`. */
export function findOwedAmount(balance, sale) {
  return balance.unpaidSales.find((entry) => entry.sale.id === sale.id)?.owedAmount ?? '0';
}

/** Returns what is still owed for `sale` after its contact's payments. */
export function getSaleOwedAmount(records, sale) {
  return findOwedAmount(getBalance(records, sale.contactId), sale);
}

/** Splits the total of `sale` into what has been paid, then or later, and what is still owed. */
export function getSaleBalance(records, sale) {
  const amount = computeAmountDue(sale.lines, getBusiness(records).currency);
  const owedAmount = getSaleOwedAmount(records, sale);
  return { amount, paidAmount: subtractDecimals(amount, owedAmount), owedAmount };
}

/** Returns whether the contact's payments cover any of what `sale` left unpaid. */
export function hasAppliedPayments(records, sale) {
  const unpaidAmount = getUnpaidAmount(sale, getBusiness(records).currency);
  return compareDecimals(getSaleOwedAmount(records, sale), unpaidAmount) < 0;
}

/**
 * Returns the "Owed to you" list, largest debt first, and its total. A deleted contact's debt is written off,
 * and one contact's credit does not reduce the total.
 *
 * @returns {{totalAmount: string, debtors: {contact: object, owedAmount: string, oldestSaleDate: string}[]}}
 */
export function getReceivables(records) {
  const debts = [];
  for (const contact of listRecords(records, 'contact')) {
    const { owedAmount, unpaidSales } = getBalance(records, contact.id);
    if (unpaidSales.length > 0) {
      const debtor = { contact, owedAmount, oldestSaleDate: unpaidSales[0].sale.date };
      debts.push({ debtor, amount: toFixedPoint(owedAmount) });
    }
  }
  debts.sort(
    (left, right) =>
      compareValues(right.amount, left.amount) ||
      compareValues(left.debtor.contact.id, right.debtor.contact.id),
  );

  return {
    totalAmount: fromFixedPoint(debts.reduce((sum, debt) => sum + debt.amount, 0n)),
    debtors: debts.map((debt) => debt.debtor),
  };
}
