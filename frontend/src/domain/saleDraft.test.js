import { buildProduct, buildProductSale, buildRecords, buildStockLot } from '../../test/factories';
import { buildSaleValues, listValidLines, parseSaleDraft } from './saleDraft';
import { buildSaleEdits } from './saleEdits';
import { buildSaleSchema } from './validation/saleSchema';

const shake = buildProduct({ id: 'shake', price: '20', cost: '12', points: '5' });
const records = buildRecords({
  product: [shake],
  stockLot: [buildStockLot({ productId: 'shake', quantity: 3 })],
});
const options = { localeTag: 'en-US', today: '2027-03-10', generateId: () => 'line' };

function parseLines(...lines) {
  return parseSaleDraft(records, { contactId: 'ana', lines }, options);
}

function parseValues(line, overrides) {
  const values = buildSaleValues(
    records,
    { contactId: 'ana', lines: [{ productId: 'shake', ...line }] },
    options,
  );
  return buildSaleSchema(records, options).safeParse({ ...values, ...overrides });
}

test('a draft becomes a paid sale of today that copies its product', () => {
  expect(parseLines({ productId: 'shake', qty: 2 }).fields).toEqual({
    contactId: 'ana',
    date: '2027-03-10',
    source: 'manual',
    lines: [{ id: 'line', productId: 'shake', qty: 2, unitPrice: '20', unitCost: '12', points: '5' }],
    deductsStock: true,
    unpaidAmount: '0',
  });
});

test.each(['en-US', 'es-ES'])('a stated price with three decimals is unchanged in %s', (localeTag) => {
  const draft = { contactId: 'ana', lines: [{ productId: 'shake', unitPrice: '16.125' }] };

  const { fields } = parseSaleDraft(records, draft, { ...options, localeTag });

  expect(fields.lines[0].unitPrice).toBe('16.125');
});

test('the stock check sums the lines of one product', () => {
  const { issues } = parseLines({ productId: 'shake', qty: 2 }, { productId: 'shake', qty: 2 });

  expect(issues).toMatchObject([{ path: ['stock', 'shake'], message: 'sales:validation.onlyInStock:3' }]);
});

test('a line without a product is an issue', () => {
  expect(parseLines({ productId: null, qty: 1 }).issues[0].path).toEqual(['lines', 0, 'productId']);
});

test('refuses more than 100 lines', () => {
  const { issues } = parseLines(...Array(101).fill({ productId: 'shake' }));

  expect(issues).toMatchObject([{ message: 'sales:validation.tooManyLines:100' }]);
});

test('refuses a future date', () => {
  expect(parseValues({}, { date: '2027-03-11' }).error.issues).toMatchObject([{ message: 'futureDate' }]);
});

test('rounds what is owed to the smallest unit of the currency', () => {
  const { data } = parseValues({ qty: 3, unitPrice: '16.6667' }, { paymentStatus: 'unpaid' });

  expect(data.unpaidAmount).toBe('50');
});

test('refuses an unpaid amount of more than 12 digits', () => {
  const { error } = parseValues({ qty: 2, unitPrice: '500000000000' }, { paymentStatus: 'unpaid' });

  expect(error.issues).toMatchObject([{ message: 'sales:validation.unpaidTooLarge' }]);
});

test('ignores the paid amount unless the sale is part paid', () => {
  expect(parseValues({}, { paidAmount: 'abc' }).data.unpaidAmount).toBe('0');
});

test('live totals leave out a line whose quantity is invalid', () => {
  const [line] = buildSaleValues(records, { lines: [{ productId: 'shake' }] }, options).lines;

  expect(listValidLines([line, { ...line, qty: '' }], 'en-US')).toMatchObject([{ qty: 1 }]);
});

test('a sale with trailing zeros that is saved unchanged needs no edit', () => {
  const original = buildProductSale({ ...shake, price: '18.50' }, { unpaidAmount: '5.00' });
  const { fields } = parseSaleDraft(records, original, options);

  expect(buildSaleEdits(records, { id: original.id, original, fields }, options.today)).toEqual([]);
});
