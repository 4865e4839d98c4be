import { getSaleBalance } from '../../domain/balances';
import { getBusiness, getRecord } from '../../domain/records';
import { computeTotals } from '../../domain/saleTotals';
import { isZeroDecimal } from '../../utils/decimal';

/**
 * Returns the receipt of `sale`. The client reads it, so it never has cost, profit or points.
 *
 * @param {Function} options.t Translates the `sales` namespace.
 * @param {object} options.formatters The result of useFormatters.
 */
export function buildReceiptText(records, sale, { t, formatters }) {
  const { formatCurrency, formatDateWithYear, formatNumber } = formatters;
  const { amount, paidAmount, owedAmount } = getSaleBalance(records, sale);
  const contact = getRecord(records, 'contact', sale.contactId);

  const heading = [getBusiness(records).name, t('receipt.heading', { date: formatDateWithYear(sale.date) })];
  if (contact) {
    heading.push(t('receipt.client', { name: contact.name }));
  }

  const items = sale.lines.map((line) =>
    t('receipt.line', {
      qty: formatNumber(line.qty),
      name: getRecord(records, 'product', line.productId)?.name ?? t('unknownProduct'),
      unitPrice: formatCurrency(line.unitPrice),
      amount: formatCurrency(computeTotals([line]).amount),
    }),
  );

  const total = t('receipt.total', { amount: formatCurrency(amount) });
  const payment = isZeroDecimal(owedAmount)
    ? [t('paymentStatus.paid')]
    : [
        t('receipt.paid', { amount: formatCurrency(paidAmount) }),
        t('receipt.owed', { amount: formatCurrency(owedAmount) }),
      ];

  const paragraphs = [heading, items, [total, ...payment], [t('receipt.thanks')]];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
