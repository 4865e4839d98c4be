import { buildProduct, buildRecords } from '../../../test/factories';
import { importFile } from '../../../test/importHelpers';
import { getMonthTotals } from '../saleTotals';

const storedRecords = buildRecords({
  product: [buildProduct({ name: 'Tea', price: '20', cost: '12', points: '5' })],
});

const importThreeTeas = (headers, cells) =>
  importFile(storedRecords, 'sales', `Date,Client,Product,Qty,${headers}\n2027-01-05,Ana,Tea,3,${cells}`);

test('does not multiply columns that already hold the quantity times the product’s value', async () => {
  const { records } = await importThreeTeas('Price,Cost,Points', '60,36,15');

  expect(getMonthTotals(records, '2027-01')).toMatchObject({ amount: '60', profit: '24', points: '15' });
});

test('asks about a price that is only near the row’s total', async () => {
  const { rowTotalQuestions } = await importThreeTeas('Price', '54');

  expect(rowTotalQuestions).toMatchObject([{ fieldName: 'unitPrice', isRowTotal: false }]);
});

test.each([
  ['near the product’s', 'Price', '22'],
  ['whose header says it is per unit', 'Unit price', '60'],
  ['beside a total column', 'Price,Total', '60,180'],
])('does not ask about a price %s', async (_, headers, cells) => {
  const { rowTotalQuestions } = await importThreeTeas(headers, cells);

  expect(rowTotalQuestions).toEqual([]);
});

test('adds nothing the second time, without the earlier answer', async () => {
  const content = 'Date,Client,Product,Qty,Price\n2027-01-05,Ana,Tea,3,54';
  const { records } = await importFile(storedRecords, 'sales', content, {
    rowTotalAnswers: { unitPrice: true },
  });

  const { edits } = await importFile(records, 'sales', content);

  expect(edits).toEqual([]);
});
