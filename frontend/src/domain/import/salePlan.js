import { weakMapMemoize } from 'reselect';

import { MAX_SALE_LINE_COUNT } from '../../constants/limits';
import englishCommon from '../../constants/translations/en/common';
import spanishCommon from '../../constants/translations/es/common';
import { groupBy } from '../../utils/collections';
import { normalizeDecimal } from '../../utils/decimal';
import { buildCreate, buildDelete } from '../edits';
import { getRecord, listRecords } from '../records';
import { createSaleLine } from '../sales';
import { DEFAULT_FOLLOW_UP_DAYS } from '../validation/contactSchema';
import { splitIntoBatches } from './batches';
import { buildPerson, matchContacts } from './contactMatching';
import { CELL_CACHE_OPTIONS } from './importLimits';
import { createOccurrenceCounter } from './occurrenceCounter';
import { createProductCatalog } from './productCatalog';
import { convertRowTotals, divideByQuantity, listRowTotalQuestions } from './rowTotalColumns';

// An export gives this name to the buyer of a sale whose contact was deleted.
const DELETED_CONTACT_NAMES = [englishCommon.deletedContact, spanishCommon.deletedContact];
const DELETED_CONTACT_KEY = 'deleted';

const isDeletedBuyer = ({ name }) => DELETED_CONTACT_NAMES.includes(name);

function buildLineKey(buyerKey, date, productId, qty, unitPrice) {
  return [buyerKey, date, productId, qty, unitPrice].join(' ');
}

/** Each line is also counted without its price, for rows that state none: the product's may have changed since. */
function countStoredLines(records) {
  const keys = listRecords(records, 'sale').flatMap(({ contactId, date, lines }) => {
    const buyerKey = getRecord(records, 'contact', contactId) ? contactId : DELETED_CONTACT_KEY;
    return lines.flatMap(({ productId, qty, unitPrice }) => [
      buildLineKey(buyerKey, date, productId, qty, normalizeDecimal(unitPrice)),
      buildLineKey(buyerKey, date, productId, qty, null),
    ]);
  });
  return createOccurrenceCounter(keys);
}

/** Splits `rows` into items `{row, product, buyer}` and the outcomes of rows without exactly one product. */
function matchProducts(rows, records) {
  const catalog = createProductCatalog(listRecords(records, 'product'));
  // A sales file repeats each product and buyer on many rows.
  const findProducts = weakMapMemoize((name, sku) => catalog.findProducts({ name, sku }), CELL_CACHE_OPTIONS);
  const getBuyer = weakMapMemoize((name, phone) => buildPerson({ name, phone }), CELL_CACHE_OPTIONS);
  const items = [];
  const invalidOutcomes = [];
  for (const row of rows) {
    const { productName, sku, contactName, phone } = row.values;
    const products = findProducts(productName, sku);
    // No column could tell apart products that share both name and SKU, so the first of those is used.
    const isAmbiguous = new Set(products.map((product) => product.sku ?? null)).size > 1;
    if (products.length === 0 || isAmbiguous) {
      const code = isAmbiguous ? 'ambiguousProduct' : 'unknownProduct';
      invalidOutcomes.push({
        ...row,
        status: 'invalid',
        error: { field: 'productName', code, text: productName },
      });
    } else {
      items.push({ row, product: products[0], buyer: getBuyer(contactName, phone) });
    }
  }
  return { items, invalidOutcomes };
}

function buildLine({ row, product }, id) {
  const { qty, unitPrice, unitCost, points } = row.values;
  const line = createSaleLine(product, { id, qty, unitPrice });
  return { ...line, unitCost: unitCost ?? line.unitCost, points: points ?? line.points };
}

/** Returns the edits for one buyer: the contact if it is missing, and a sale for each date. */
function buildBuyerEdits(contactId, items, { records, generateId }) {
  const saleEdits = [...groupBy(items, ({ row }) => row.values.date)].flatMap(([date, dateItems]) =>
    splitIntoBatches(dateItems, MAX_SALE_LINE_COUNT).map((saleItems) =>
      buildCreate('sale', {
        id: generateId(),
        contactId,
        date,
        source: 'manual',
        lines: saleItems.map((item) => buildLine(item, generateId())),
        deductsStock: false,
        unpaidAmount: '0',
      }),
    ),
  );
  if (getRecord(records, 'contact', contactId)) {
    return saleEdits;
  }

  const { buyer } = items.find((item) => item.buyer.phone) ?? items[0];
  const { name, phone } = buyer;
  return [
    buildCreate('contact', {
      id: contactId,
      name,
      phone,
      type: 'client',
      followUpDays: DEFAULT_FOLLOW_UP_DAYS,
    }),
    ...saleEdits,
    ...(isDeletedBuyer(buyer) ? [buildDelete('contact', contactId)] : []),
  ];
}

/** Adds the lines that are not stored yet, as one sale per contact and date. The sales deduct no stock. */
export function planSales(rows, options) {
  const { items: rawItems, invalidOutcomes } = matchProducts(rows, options.records);
  const rowTotalQuestions = listRowTotalQuestions(rawItems, options);
  const items = rawItems.map((item) => ({ ...item, row: convertRowTotals(item.row, rowTotalQuestions) }));
  const { contactIdsByKey, questions } = matchContacts(
    items.map(({ buyer }) => buyer),
    options,
  );
  const candidatesByKey = new Map(questions.map(({ key, candidates }) => [key, candidates]));
  const storedLines = countStoredLines(options.records);
  const getPricePerUnit = weakMapMemoize(divideByQuantity, CELL_CACHE_OPTIONS);

  function listBuyerKeys(buyer) {
    // An earlier import may have given a buyer without a phone to any contact with that name.
    const candidates = buyer.phone ? [] : (candidatesByKey.get(buyer.key) ?? []);
    const contactIds = [contactIdsByKey.get(buyer.key), ...candidates.map(({ id }) => id)];
    return isDeletedBuyer(buyer) ? [DELETED_CONTACT_KEY, ...contactIds] : contactIds;
  }

  function listLineKeys({ row, buyer, product }) {
    const { date, qty, unitPrice } = row.values;
    // An earlier import may have read this price as the row's total.
    const isPossibleTotal = unitPrice !== null && options.possibleTotalFields?.includes('unitPrice');
    const prices = isPossibleTotal ? [unitPrice, getPricePerUnit(unitPrice, qty)] : [unitPrice];
    return listBuyerKeys(buyer).flatMap((buyerKey) =>
      prices.map((price) => buildLineKey(buyerKey, date, product.id, qty, price)),
    );
  }

  const outcomes = [...invalidOutcomes];
  const newItems = [];
  for (const item of items) {
    const isStored = listLineKeys(item).some(storedLines.takeOccurrence);
    outcomes.push({ ...item.row, status: isStored ? 'duplicate' : 'new' });
    if (!isStored) {
      newItems.push(item);
    }
  }

  const itemsByContactId = groupBy(newItems, ({ buyer }) => contactIdsByKey.get(buyer.key));
  const edits = [...itemsByContactId].flatMap(([contactId, buyerItems]) =>
    buildBuyerEdits(contactId, buyerItems, options),
  );
  return { outcomes, edits, questions, rowTotalQuestions };
}
