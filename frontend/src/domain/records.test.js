import { buildContact, buildSale, buildSaleLine } from '../../test/factories';
import { createRecords, getRecord, listRecords, listRecordsBy, updateRecords } from './records';

const buildUpsert = (entity, record) => ({ entity, id: record.id, record });

test('lists a sale once under a product that it has on two lines', () => {
  const sale = buildSale({
    lines: [buildSaleLine({ productId: 'tea' }), buildSaleLine({ productId: 'tea' })],
  });

  const records = createRecords({ sale: [sale] });

  expect(listRecordsBy(records, 'sale', 'productId', 'tea')).toEqual([sale]);
});

test('moves an updated record to its new index key', () => {
  const sale = buildSale({ date: '2027-03-10' });
  const updatedSale = { ...sale, date: '2027-02-10' };

  const records = updateRecords(createRecords({ sale: [sale] }), [buildUpsert('sale', updatedSale)]);

  expect(listRecordsBy(records, 'sale', 'month', '2027-03')).toEqual([]);
  expect(listRecordsBy(records, 'sale', 'month', '2027-02')).toEqual([updatedSale]);
});

test('removes a record whose update is null', () => {
  const sale = buildSale({ contactId: 'ana' });

  const records = updateRecords(createRecords({ sale: [sale] }), [
    { entity: 'sale', id: sale.id, record: null },
  ]);

  expect(getRecord(records, 'sale', sale.id)).toBeUndefined();
  expect(listRecordsBy(records, 'sale', 'contactId', 'ana')).toEqual([]);
});

test('applies the last of several updates to one record', () => {
  const sale = buildSale({ contactId: 'ana' });
  const lastSale = { ...sale, date: '2027-01-01' };

  const records = updateRecords(createRecords(), [buildUpsert('sale', sale), buildUpsert('sale', lastSale)]);

  expect(listRecordsBy(records, 'sale', 'contactId', 'ana')).toEqual([lastSale]);
});

test('leaves the previous snapshot unchanged', () => {
  const previousRecords = createRecords();

  updateRecords(previousRecords, [buildUpsert('contact', buildContact())]);

  expect(listRecords(previousRecords, 'contact')).toEqual([]);
});

test('keeps the identity of a group that an update does not affect', () => {
  const previousRecords = createRecords({ sale: [buildSale({ contactId: 'ana' })] });

  const records = updateRecords(previousRecords, [buildUpsert('sale', buildSale({ contactId: 'greg' }))]);

  expect(listRecordsBy(records, 'sale', 'contactId', 'ana')).toBe(
    listRecordsBy(previousRecords, 'sale', 'contactId', 'ana'),
  );
});

test('tells apart two records whose ids have the same ending', () => {
  const contacts = [buildContact({ id: 'diana' }), buildContact({ id: 'susana' })];

  const records = createRecords({ contact: contacts });

  expect(getRecord(records, 'contact', 'susana')).toBe(contacts[1]);
});

test('lists only the new version of an updated record', () => {
  const contact = buildContact();
  const updatedContact = { ...contact, name: 'Diana' };

  const records = updateRecords(createRecords({ contact: [contact] }), [
    buildUpsert('contact', updatedContact),
  ]);

  expect(listRecords(records, 'contact')).toEqual([updatedContact]);
});
