import { readImportFile } from '../../../test/importHelpers';

const readSales = (lines) =>
  readImportFile('sales', `Date,Client,Phone,Product\n2027-01-05,Ana,202 555 0143,Tea\n${lines}`);

test.each([
  ['blank', ',,,Shake\n,,,Aloe'],
  ['ditto', '"""","""",,Shake\nídem,ídem,,Aloe'],
])('continues the sale above through %s date and client cells', async (_, lines) => {
  const { values } = await readSales(lines);

  expect(values[2]).toMatchObject({ date: '2027-01-05', contactName: 'Ana', phone: '+12025550143' });
});

test('repeats a date that the sheet states once for several clients', async () => {
  const { values } = await readSales(',Luz,,Shake\n,Greg,,Aloe');

  expect(values[2]).toMatchObject({ date: '2027-01-05', contactName: 'Greg', phone: null });
});

test.each([
  ['a single missing date', ',Luz,,Shake', 'date'],
  ['a dated row without a client', '2027-01-06,,,Shake', 'contactName'],
  ['a product after an empty row', '\n,,,Shake', 'date'],
])('reports %s', async (_, lines, field) => {
  const { errors } = await readSales(lines);

  expect(errors).toMatchObject([{ field, code: 'required' }]);
});
