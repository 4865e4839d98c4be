import { buildCreate, buildSaveEdits, buildUpdate } from './edits';

/** Returns the edits that save the product form. The product precedes its first lot, which refers to it. */
export function buildProductEdits({ id, original, fields: { firstLot, ...fields } }, firstLotId) {
  const productEdits = buildSaveEdits('product', { id, original, fields });
  if (!firstLot) {
    return productEdits;
  }
  return [...productEdits, buildCreate('stockLot', { id: firstLotId, productId: id, ...firstLot })];
}

/** Archives `product` at the instant `archivedAt`, or restores it when that is null. */
export function buildArchiveEdits(product, archivedAt) {
  return {
    edits: [buildUpdate('product', product.id, { archivedAt })],
    undoEdits: [buildUpdate('product', product.id, { archivedAt: product.archivedAt ?? null })],
  };
}
