/** The rows of each exported table, keyed by column name. `context` is `{records, today, t}`. */
import { compareValues, groupBy, sumBy } from '../../utils/collections';
import { toLocalDate, toLocalTime } from '../../utils/dates';
import { getUnpaidAmount } from '../balances';
import { compareChronologically, sortByName } from '../ordering';
import { findPartnerPoints } from '../partnerPoints';
import { getBusiness, getRecord, listRecords, listRecordsBy } from '../records';
import { computeTotals } from '../saleTotals';
import { getProductStock } from '../stock';
import { INTERACTION_KINDS } from '../validation/interactionSchema';

function listOldestFirst(records, entity) {
  return [...listRecords(records, entity)].sort(compareChronologically);
}

function sortByInstant(rows) {
  return rows
    .sort((left, right) => compareValues(left.instant, right.instant))
    .map((row) => ({ ...row, date: toLocalDate(row.instant), time: toLocalTime(row.instant) }));
}

function describeContact({ records, t }, contactId) {
  if (!contactId) {
    return {};
  }
  const contact = getRecord(records, 'contact', contactId);
  return { contact: contact?.name ?? t('common:deletedContact'), phone: contact?.phone };
}

function describeProduct({ records }, productId) {
  // During a first sync, a record can arrive before its product.
  const product = getRecord(records, 'product', productId);
  return { product: product?.name, sku: product?.sku };
}

export function listContactRows({ records, t }) {
  return sortByName(listRecords(records, 'contact')).map((contact) => {
    const sponsor = getRecord(records, 'contact', contact.sponsorId);
    return {
      ...contact,
      type: t(`common:contactType.${contact.type}`),
      sponsor: sponsor?.name,
      sponsorId: sponsor?.id,
    };
  });
}

/** One row for each expiry date with units left, and one for a product that has none. */
export function listProductRows({ records, today }) {
  return sortByName(listRecords(records, 'product')).flatMap((product) => {
    const productRow = {
      ...product,
      product: product.name,
      archivedOn: product.archivedAt && toLocalDate(product.archivedAt),
    };
    const lots = getProductStock(records, product, today).lots.filter(
      ({ remainingCount }) => remainingCount > 0,
    );
    if (lots.length === 0) {
      return [{ ...productRow, stock: 0 }];
    }
    return [...groupBy(lots, ({ lot }) => lot.expiresOn ?? null)].map(([expiresOn, expiryLots]) => {
      const unitCount = sumBy(expiryLots, ({ remainingCount }) => remainingCount);
      const units = expiryLots[0].isExpired ? { stock: 0, expiredUnits: unitCount } : { stock: unitCount };
      return { ...productRow, ...units, expiresOn };
    });
  });
}

/** One row for each line. The sale's unpaid amount is on its first line, so that the column can be summed. */
export function listSaleRows(context) {
  const { currency } = getBusiness(context.records);
  return listOldestFirst(context.records, 'sale').flatMap((sale) => {
    const { contact, phone } = describeContact(context, sale.contactId);
    return sale.lines.map((line, lineIndex) => {
      const { product, sku } = describeProduct(context, line.productId);
      const { amount, profit } = computeTotals([line]);
      return {
        date: sale.date,
        contact,
        phone,
        product,
        sku,
        qty: line.qty,
        unitPrice: line.unitPrice,
        unitCost: line.unitCost,
        unitPoints: line.points,
        total: amount,
        profit,
        unpaidAmount: lineIndex === 0 ? getUnpaidAmount(sale, currency) : null,
      };
    });
  });
}

export function listPaymentRows(context) {
  return listOldestFirst(context.records, 'payment').map((payment) => ({
    ...payment,
    ...describeContact(context, payment.contactId),
  }));
}

export function listInteractionRows(context) {
  const labelsByKind = new Map(INTERACTION_KINDS.map((kind) => [kind, context.t(`workbook.values.${kind}`)]));
  const rows = listRecords(context.records, 'interaction').map(({ contactId, kind, at, text }) => ({
    ...describeContact(context, contactId),
    instant: at,
    type: labelsByKind.get(kind),
    notes: text,
  }));
  return sortByInstant(rows);
}

export function listCalendarRows(context) {
  const { records, t } = context;
  const buildRow = (entity, { contactId, status }, instant, description) => ({
    ...describeContact(context, contactId),
    instant,
    description,
    type: t(`workbook.values.${entity}`),
    status: t(`workbook.values.${status}`),
  });
  return sortByInstant([
    ...listRecords(records, 'appointment').map((item) =>
      buildRow('appointment', item, item.startsAt, item.title),
    ),
    ...listRecords(records, 'reminder').map((item) => buildRow('reminder', item, item.dueAt, item.text)),
  ]);
}

export function listConsumptionRows(context) {
  return listOldestFirst(context.records, 'consumption').map((consumption) => ({
    ...consumption,
    ...describeProduct(context, consumption.productId),
  }));
}

export function listPartnerPointsRows(context) {
  const { records } = context;
  return listContactRows(context).flatMap((contactRow) => {
    const months = listRecordsBy(records, 'partnerPoints', 'contactId', contactRow.id).map(
      ({ month }) => month,
    );
    return [...new Set(months)]
      .sort()
      .map((month) => ({ ...contactRow, month, points: findPartnerPoints(records, contactRow.id, month) }));
  });
}
