import { readImportFile } from '../../../test/importHelpers';

const buildPriceList = (...prices) => ['Product;Price', ...prices.map((price) => `Tea;${price}`)].join('\n');
const buildSales = (...dates) =>
  ['Date,Client,Product', ...dates.map((date) => `${date},Ana,Tea`)].join('\n');

test('lets one decimal comma decide its column against the locale', async () => {
  const { values, ambiguities } = await readImportFile('products', buildPriceList('1.250', '12,50'), 'en-US');

  expect(values).toMatchObject([{ price: '1250' }, { price: '12.5' }]);
  expect(ambiguities).toEqual([]);
});

test('lets one day above 12 decide its column against the locale', async () => {
  const { values } = await readImportFile('sales', buildSales('03/04/2026', '25/11/2026'), 'en-US');

  expect(values).toMatchObject([{ date: '2026-04-03' }, { date: '2026-11-25' }]);
});

test.each([
  ['es-CL', '32990'],
  ['en-US', '32.99'],
])('reads the ambiguous price 32.990 in %s as %s', async (localeTag, price) => {
  const { values } = await readImportFile('products', buildPriceList('32.990'), localeTag);

  expect(values).toMatchObject([{ price }]);
});

test.each([
  ['es-MX', '2026-04-03'],
  ['en-US', '2026-03-04'],
])('reads the ambiguous date 03/04/2026 in %s as %s', async (localeTag, date) => {
  const { values } = await readImportFile('sales', buildSales('03/04/2026'), localeTag);

  expect(values).toMatchObject([{ date }]);
});

test('reports both readings of an ambiguous column', async () => {
  const { ambiguities } = await readImportFile('products', buildPriceList('28', '32.990'));

  expect(ambiguities).toMatchObject([
    { fieldName: 'price', text: '32.990', readings: [{ value: '32.99' }, { value: '32990' }] },
  ]);
});

test('reports a column that mixes two formats as ambiguous', async () => {
  const { ambiguities } = await readImportFile('sales', buildSales('25/11/2026', '11/25/2026', '03/04/2026'));

  expect(ambiguities).toMatchObject([{ fieldName: 'date', text: '03/04/2026' }]);
});

test('asks when one mistyped price overrules the locale for the others', async () => {
  const content = buildPriceList('32.990', '18.990', '24.500', '12.99');

  const { ambiguities } = await readImportFile('products', content, 'es-CL');

  expect(ambiguities).toMatchObject([{ fieldName: 'price', text: '32.990' }]);
});
