import { assignColumns, matchColumns } from './columnMapping';

test.each([
  [
    ['Last Name', 'First Name'],
    [1, 0],
  ],
  [['Name', 'Given Name', 'Family Name'], [0]],
  [
    ['Nombre', 'Apellido paterno', 'Apellido materno'],
    [0, 1, 2],
  ],
  [['Apellidos', 'NOMBRE COMPLETO '], [1]],
  [['Sponsor Name', 'customer_name'], [1]],
  [['Consultora', 'Clienta'], [1]],
  [['Consultant Name', 'Customer Name'], [1]],
  [['Socio'], [0]],
  [['Customer #', 'Customer'], [1]],
  [['Phonetic First Name', 'Nickname'], []],
])('assembles the name of %j from columns %j', (headers, expected) => {
  expect(matchColumns('contacts', headers).name).toEqual(expected);
});

test('prefers a mobile number, and ignores faxes and labels', () => {
  const headers = ['Business Fax', 'Business Phone', 'Phone 1 - Label', 'Home Phone', 'Teléfono móvil'];

  expect(matchColumns('contacts', headers).phone).toEqual([4, 3, 1]);
});

test('tells the selling price from the distributor’s price', () => {
  const mapping = matchColumns('products', ['Precio de distribuidor', 'Precio al público (MXN)']);

  expect(mapping).toMatchObject({ cost: [0], price: [1] });
});

test.each([
  ['products', ['Precio (distribuidor)', 'Precio (público)'], { cost: [0], price: [1] }],
  ['products', ['Price (wholesale)', 'Price (retail)'], { cost: [0], price: [1] }],
  ['products', ['Precio (con IVA)'], { price: [0] }],
  ['products', ['Item #', 'Item'], { sku: [0], name: [1] }],
  ['products', ['Stock #', 'On hand'], { sku: [0], quantity: [1] }],
  ['products', ['Valor', 'F. Venc.'], { price: [0], expiresOn: [1] }],
  ['products', ['Cad.'], { expiresOn: [0] }],
  ['contacts', ['Teléfono (casa)', 'Teléfono (celular)'], { phone: [1, 0] }],
  ['contacts', ['Fax particular', 'Particular'], { phone: [1] }],
  ['sales', ['Distribuidor', 'Cliente', 'Detalle'], { contactName: [1], productName: [2] }],
  ['partners', ['Distribuidor', 'Clientes'], { name: [0] }],
])('maps the %s headers %j to %j', (kind, headers, expected) => {
  expect(matchColumns(kind, headers)).toMatchObject(expected);
});

test('takes personal points, not group points', () => {
  expect(matchColumns('partners', ['Group volume', 'GPV', 'PPV']).points).toEqual([2]);
});

test('does not take a line’s total points for points per unit', () => {
  expect(matchColumns('sales', ['Total points', 'Total cost'])).toMatchObject({ points: [], unitCost: [] });
});

test('takes an assigned column from the field that had it', () => {
  expect(assignColumns({ price: [1], cost: [2] }, 'price', [2])).toEqual({ price: [2], cost: [] });
});
