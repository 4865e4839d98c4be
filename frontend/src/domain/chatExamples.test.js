import { buildContact, buildProduct, buildRecords, buildSale, buildStockLot } from '../../test/factories';
import { getExampleNames } from './chatExamples';

const TODAY = '2027-03-10';

test('names the contact with the most sales', () => {
  const greg = buildContact({ name: 'Greg Tanaka' });
  const records = buildRecords({
    contact: [buildContact(), greg],
    sale: [buildSale({ contactId: greg.id })],
  });

  expect(getExampleNames(records, TODAY).contactName).toBe('Greg Tanaka');
});

test('names the product with the most stock', () => {
  const tea = buildProduct({ name: 'Herbal Tea' });
  const records = buildRecords({
    product: [buildProduct({ name: 'Aloe Drink' }), tea],
    stockLot: [buildStockLot({ productId: tea.id })],
  });

  expect(getExampleNames(records, TODAY).productName).toBe('Herbal Tea');
});

test('names no archived product', () => {
  const records = buildRecords({ product: [buildProduct({ archivedAt: '2027-03-01T00:00:00.000Z' })] });

  expect(getExampleNames(records, TODAY).productName).toBeUndefined();
});
