import { readImportFile } from '../../../test/importHelpers';

const buildPriceList = (name) => `SKU,Product,Price\n1,Tea,28\n,${name},70\n2,Shake,42`;

test.each([
  'TOTAL',
  'Total:',
  'Subtotal nutrición',
  'Total de productos: 2',
  'Total items',
  'Page 1 of 2',
  'Printed 5/1/27',
])('does not import the row "%s"', async (label) => {
  const { errors } = await readImportFile('products', buildPriceList(label));

  expect(errors).toEqual([{ rowNumber: 3, field: null, code: 'summaryRow' }]);
});

test.each(['Total Control', 'Page Turner'])('imports the name "%s"', async (name) => {
  const { values } = await readImportFile('products', buildPriceList(name));

  expect(values[1].name).toBe(name);
});
