import { groupBy } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/searchText';
import { getNormalizedName } from '../ordering';

/** Ignores leading zeros, which a spreadsheet removes from a numeric code. */
function normalizeSku(sku) {
  return sku ? normalizeSearchText(sku).replace(/^0+(?=\d)/, '') : null;
}

/** Narrows `products` by each of `predicates` that at least one of them satisfies. */
function narrowProducts(products, predicates) {
  let remaining = products;
  for (const predicate of predicates) {
    remaining = remaining.some(predicate) ? remaining.filter(predicate) : remaining;
  }
  return remaining;
}

export function createProductCatalog(products) {
  const productsBySku = groupBy(
    products.filter(({ sku }) => sku),
    ({ sku }) => normalizeSku(sku),
  );
  const productsByName = groupBy(products, getNormalizedName);
  const appendProduct = (groups, key, product) => groups.set(key, [...(groups.get(key) ?? []), product]);

  return {
    addProduct(product) {
      appendProduct(productsByName, getNormalizedName(product), product);
      if (product.sku) {
        appendProduct(productsBySku, normalizeSku(product.sku), product);
      }
    },

    /** Matches by SKU, then by name. Equal names with different SKUs are different products. */
    findProducts({ name, sku }) {
      const nameKey = normalizeSearchText(name);
      const namedProducts = productsByName.get(nameKey) ?? [];
      const matches =
        productsBySku.get(normalizeSku(sku)) ?? namedProducts.filter((product) => !sku || !product.sku);
      return narrowProducts(matches, [
        (product) => getNormalizedName(product) === nameKey,
        (product) => (product.sku ?? null) === sku,
        (product) => !product.archivedAt,
      ]);
    },
  };
}
