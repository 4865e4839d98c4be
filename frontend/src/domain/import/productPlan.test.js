import { buildProduct, buildProductSale, buildRecords, buildStockLot } from '../../../test/factories';
import { importFile, NOW, TODAY } from '../../../test/importHelpers';
import { listRecords } from '../records';

const HEADER = 'SKU,Product,Price,Stock,Expiry\n';
const tea = buildProduct({ name: 'Herbal Tea', sku: '0105' });
const teaLot = buildStockLot({ productId: tea.id, expiresOn: '2028-12-31' });

const importProducts = (recordLists, lines) =>
  importFile(buildRecords(recordLists), 'products', HEADER + lines);

test('adds a product with its opening stock', async () => {
  const { records } = await importProducts({}, '7,Aloe,36,4,2028-01-31');

  expect(listRecords(records, 'product')).toMatchObject([{ name: 'Aloe', sku: '7', price: '36', cost: '0' }]);
  expect(listRecords(records, 'stockLot')).toMatchObject([
    { quantity: 4, expiresOn: '2028-01-31', receivedOn: TODAY },
  ]);
});

test.each([
  ['its SKU under another name', '0105,Té de hierbas,28,,', 'duplicate'],
  ['its SKU without the leading zero', '105,Tea,28,,', 'duplicate'],
  ['its name without a SKU', ',HERBAL TEA,28,,', 'duplicate'],
  ['its name with another SKU', '0106,Herbal Tea,28,,', 'new'],
])('treats a stored product’s row with %s', async (_, line, expected) => {
  const { statuses } = await importProducts({ product: [tea] }, line);

  expect(statuses).toEqual([expected]);
});

test('adds only a lot for a known product with a different expiry date', async () => {
  const { edits } = await importProducts(
    { product: [tea], stockLot: [teaLot] },
    '0105,Herbal Tea,28,9,2028-12-31\n0105,Herbal Tea,28,3,2029-06-30',
  );

  expect(edits).toMatchObject([
    { entity: 'stockLot', payload: { productId: tea.id, quantity: 3, expiresOn: '2029-06-30' } },
  ]);
});

test('adds one product for the rows of its two lots', async () => {
  const { edits } = await importProducts({}, ',Aloe,36,4,2028-01-31\n,Aloe,36,2,');

  expect(edits.map(({ entity }) => entity)).toEqual(['product', 'stockLot', 'stockLot']);
});

test('adds nothing the second time', async () => {
  const lines = ',Aloe,36,4,2028-01-31\n,Aloe,36,2,2028-01-31\n9,Bottle,9,5,';
  const { records } = await importProducts({}, lines);

  const { edits } = await importFile(records, 'products', HEADER + lines);

  expect(edits).toEqual([]);
});

test('leaves archived a product that has been sold', async () => {
  const { edits } = await importProducts(
    { product: [{ ...tea, archivedAt: NOW }], sale: [buildProductSale(tea)] },
    '0105,Herbal Tea,28,,',
  );

  expect(edits).toEqual([]);
});
