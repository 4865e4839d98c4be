import { readImportFile } from '../../../test/importHelpers';

test.each([
  ['a title that is also a column name', 'Clientes\nNombre\nAna\nLuz'],
  ['a title above rows without a header', 'Clientes;\nAna;202 555 0143\nLuz;202 555 0111'],
  ['no header, and a value that is also a column name', 'Ana,202 555 0143,Client\nLuz,202 555 0111,Client'],
  ['a header repeated on each page', 'Name,Rank\nAna,Bronze\nName,Rank\nLuz,Silver'],
  [
    'a column that is named only above the header',
    'My list,,Checked\nName,Rank\nAna,Bronze,yes\nLuz,Silver,no',
  ],
])('finds the rows of a file with %s', async (_, content) => {
  const { rows } = await readImportFile('contacts', content);

  expect(rows).toMatchObject([
    { values: { name: 'Ana' }, error: null },
    { values: { name: 'Luz' }, error: null },
  ]);
});

test('adds the flavor to a product name that several rows share', async () => {
  const { values } = await readImportFile(
    'products',
    'Producto,Sabor,Precio\nBatido,Fresa,890\nBatido,Vainilla,890',
  );

  expect(values).toMatchObject([{ name: 'Batido Fresa' }, { name: 'Batido Vainilla' }]);
});

test('leaves the size out of product names that already differ', async () => {
  const { values } = await readImportFile('products', 'Product,Size,Price\nShake,550 g,42\nTea,50 g,28');

  expect(values).toMatchObject([{ name: 'Shake' }, { name: 'Tea' }]);
});
