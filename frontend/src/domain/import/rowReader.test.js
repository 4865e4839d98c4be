import { readImportFile } from '../../../test/importHelpers';

test('takes the first number of a Google phone cell and puts the other in the notes', async () => {
  const { values } = await readImportFile(
    'contacts',
    'Name,Notes,Phone 1 - Value\nGreg,Gym,+1 202 555 0111 ::: +1 202 555 0122',
  );

  expect(values).toMatchObject([{ phone: '+12025550111', notes: 'Gym\n+1 202 555 0122' }]);
});

test('takes a later phone column when the first holds an incomplete number', async () => {
  const { values } = await readImportFile('contacts', 'Name,Mobile,Home Phone\nGreg,555-0111,202 555 0122');

  expect(values).toMatchObject([{ phone: '+12025550122', notes: '555-0111' }]);
});

test.each(['Label', 'Type'])('takes the number whose Google %s column says mobile', async (suffix) => {
  const { values } = await readImportFile(
    'contacts',
    `Name,Phone 1 - ${suffix},Phone 1 - Value,Phone 2 - ${suffix},Phone 2 - Value
Greg,Home,202 555 0111,Mobile,202 555 0122`,
  );

  expect(values).toMatchObject([{ phone: '+12025550122', notes: '202 555 0111' }]);
});

test.each(['202 555 0111 (daughter)', 'Cell: 202 555 0111', '202 555 0111 x12'])(
  'reads the phone "%s" and keeps its remark in the notes',
  async (text) => {
    const { values } = await readImportFile('contacts', `Name,Phone\nGreg,${text}`);

    expect(values).toMatchObject([{ phone: '+12025550111', notes: text }]);
  },
);

test('keeps the family name Null', async () => {
  const { values } = await readImportFile('contacts', 'First Name,Last Name\nChris,Null');

  expect(values).toMatchObject([{ name: 'Chris Null' }]);
});

test('takes a discounted row’s price from its total', async () => {
  const { values } = await readImportFile(
    'sales',
    'Date,Client,Product,Qty,Price,Subtotal,Discount,Total\n2027-01-05,Ana,Tea,2,20,40,10%,36',
  );

  expect(values).toMatchObject([{ unitPrice: '18' }]);
});

test('accepts a sale whose status is not a cancellation', async () => {
  const { errors } = await readImportFile(
    'sales',
    'Date,Client,Product,Status\n2027-01-05,Ana,Tea,Delivered',
  );

  expect(errors).toEqual([]);
});

test('keeps the price of an undiscounted row whose total includes tax', async () => {
  const { values } = await readImportFile(
    'sales',
    'Date,Client,Product,Qty,Price,Discount,Total\n2027-01-05,Ana,Tea,2,20,0%,43.20',
  );

  expect(values).toMatchObject([{ unitPrice: '20' }]);
});

test('reads contact types in both languages', async () => {
  const { values } = await readImportFile(
    'contacts',
    'Name,Type\nA,Clienta\nB,Cliente potencial\nC,DISTRIBUTOR',
  );

  expect(values.map(({ type }) => type)).toEqual(['client', 'prospect', 'partner']);
});

test('derives the unit price from the line total', async () => {
  const { values } = await readImportFile('sales', 'Date,Client,Product,Qty,Total\n2027-01-05,Ana,Tea,3,50');

  expect(values).toMatchObject([{ qty: 3, unitPrice: '16.6667' }]);
});

test('sells one unit when the file has no quantity column', async () => {
  const { values } = await readImportFile('sales', 'Date,Client,Product\n2027-01-05,Ana,Tea');

  expect(values).toMatchObject([{ qty: 1 }]);
});

test('reads "No caduca" as no expiry date', async () => {
  const { values } = await readImportFile(
    'products',
    'Producto,Precio,Cantidad,Caducidad\nVaso,9,3,No caduca',
  );

  expect(values).toMatchObject([{ quantity: 3, expiresOn: null }]);
});

test.each([
  ['name', 'tooLong', 'contacts', `Name\n${'a'.repeat(81)}`],
  ['phone', 'invalidPhone', 'contacts', 'Name,Phone\nAna,5.25556E+11'],
  ['type', 'invalidType', 'contacts', 'Name,Type\nAna,VIP'],
  ['price', 'tooSmall', 'products', 'Product,Price\nTea,-1'],
  ['expiresOn', 'pastDate', 'products', 'Product,Price,Stock,Expiry\nTea,28,2,2027-03-09'],
  ['date', 'futureDate', 'sales', 'Date,Client,Product\n2027-03-11,Ana,Tea'],
  ['qty', 'required', 'sales', 'Date,Client,Product,Qty\n2027-03-10,Ana,Tea,'],
  ['month', 'futureDate', 'partners', 'Name,Month,Points\nWill,2027-04,10'],
  [null, 'tooManyCells', 'products', 'Product,Price\nKit,1,100.00'],
  ['name', 'formulaError', 'contacts', 'Name\n#N/D'],
  ['phone', 'formulaError', 'contacts', 'Name,Phone\nAna,#ERROR!'],
  ['sku', 'formulaError', 'products', 'SKU,Product,Price\n#¡REF!,Tea,28'],
  ['discount', 'unpricedDiscount', 'sales', 'Date,Client,Product,Price,Discount\n2027-01-05,Ana,Tea,20,10'],
  ['status', 'cancelledSale', 'sales', 'Date,Client,Product,Order Status\n2027-01-05,Ana,Tea,Refunded'],
  ['status', 'cancelledSale', 'sales', 'Fecha,Cliente,Producto,Estado del pedido\n2027-01-05,Ana,Té,ANULADO'],
  ['lineTotal', 'required', 'sales', 'Date,Client,Product,Total\n2027-01-05,Ana,Tea,'],
])('reports the field %s with the code %s', async (field, code, kind, content) => {
  const { errors } = await readImportFile(kind, content);

  expect(errors).toMatchObject([{ rowNumber: 2, field, code }]);
});
