import { toInstant } from '../../utils/dates';
import { buildCreate, buildSaveEdits } from '../edits';
import { listRecords } from '../records';
import { createOccurrenceCounter } from './occurrenceCounter';
import { createProductCatalog } from './productCatalog';
import { isProductReferenced } from './references';

const getLotKey = ({ productId, expiresOn }) => `${productId} ${expiresOn ?? ''}`;

function buildProductFields({ name, sku, price, cost, points, daysPerUnit, archivedOn }) {
  return {
    name,
    sku,
    price,
    cost: cost ?? '0',
    points: points ?? '0',
    daysPerUnit: daysPerUnit ?? 0,
    archivedAt: archivedOn && toInstant(archivedOn, '00:00'),
  };
}

/** Adds unknown products, and a lot for each quantity that no stored lot with that expiry date accounts for. */
export function planProducts(rows, { records, today, generateId }) {
  const catalog = createProductCatalog(listRecords(records, 'product'));
  const storedLots = createOccurrenceCounter(listRecords(records, 'stockLot').map(getLotKey));
  const plannedProductIds = new Set();
  const seenLotRowKeys = new Set();

  function planProduct(values) {
    const [original] = catalog.findProducts(values);
    const id = original?.id ?? generateId();
    // Undo can only archive a product, so a repeated import restores it with the file's values.
    const wasUndone = original?.archivedAt && !values.archivedOn && !isProductReferenced(records, id);
    if (plannedProductIds.has(id) || (original && !wasUndone)) {
      return { product: original, productEdits: [] };
    }
    const fields = buildProductFields(values);
    const product = { id, ...fields };
    plannedProductIds.add(id);
    if (!original) {
      catalog.addProduct(product);
    }
    return { product, productEdits: buildSaveEdits('product', { id, original, fields }) };
  }

  function planLot(productId, { quantity, expiresOn }) {
    const lotKey = getLotKey({ productId, expiresOn });
    const rowKey = `${lotKey} ${quantity}`;
    const isRepeatedRow = seenLotRowKeys.has(rowKey);
    seenLotRowKeys.add(rowKey);
    if (!quantity || isRepeatedRow || storedLots.takeOccurrence(lotKey)) {
      return [];
    }
    return [buildCreate('stockLot', { id: generateId(), productId, quantity, expiresOn, receivedOn: today })];
  }

  const outcomes = [];
  const edits = [];
  for (const row of rows) {
    const { product, productEdits } = planProduct(row.values);
    const rowEdits = [...productEdits, ...planLot(product.id, row.values)];
    edits.push(...rowEdits);
    outcomes.push({ ...row, status: rowEdits.length > 0 ? 'new' : 'duplicate', matchName: product.name });
  }
  return { outcomes, edits, questions: [] };
}
