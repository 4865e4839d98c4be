import {
  buildContact,
  buildInteraction,
  buildProduct,
  buildProductSale,
  buildRecords,
} from '../../../test/factories';
import { applyEdits, importFile, NOW } from '../../../test/importHelpers';
import { buildCreate, buildUpdate } from '../edits';
import { listRecords } from '../records';
import { planUndo } from './undoPlan';

const PRICE_LIST = 'Product,Price,Stock\nAloe,36,4';

/** `buildLaterEdits` receives the imported payloads and returns what users do before the undo. */
async function importAndUndo(kind, content, { recordLists, buildLaterEdits = () => [] } = {}) {
  const recordsBefore = buildRecords(recordLists);
  const imported = await importFile(recordsBefore, kind, content);
  const records = applyEdits(imported.records, buildLaterEdits(imported.edits.map(({ payload }) => payload)));
  const { edits, retainedCount } = planUndo(imported.edits, { recordsBefore, records, now: NOW });
  return { records: applyEdits(records, edits), retainedCount };
}

const listNames = (records) =>
  listRecords(records, 'contact')
    .map(({ name }) => name)
    .sort();

test('removes imported sales and the contacts created for them', async () => {
  const recordLists = { contact: [buildContact({ name: 'Ana' })], product: [buildProduct({ name: 'Tea' })] };

  const { records } = await importAndUndo(
    'sales',
    'Date,Client,Product\n2027-01-05,Ana,Tea\n2027-01-05,Luz,Tea',
    { recordLists },
  );

  expect(listRecords(records, 'sale')).toEqual([]);
  expect(listNames(records)).toEqual(['Ana']);
});

test('keeps a contact that was edited since', async () => {
  const buildLaterEdits = ([ana]) => [buildUpdate('contact', ana.id, { notes: 'Met today' })];

  const { records, retainedCount } = await importAndUndo('contacts', 'Name\nAna\nLuz', { buildLaterEdits });

  expect(listNames(records)).toEqual(['Ana']);
  expect(retainedCount).toBe(1);
});

test('keeps a referenced partner and their chain of sponsors', async () => {
  const buildLaterEdits = ([, , will]) => [
    buildCreate('interaction', buildInteraction({ contactId: will.id })),
  ];

  const { records } = await importAndUndo(
    'partners',
    'Name,Sponsor\nRosa,\nCarmen,Rosa\nWill,Carmen\nLuz,Will',
    { buildLaterEdits },
  );

  expect(listNames(records)).toEqual(['Carmen', 'Rosa', 'Will']);
});

test('restores the fields that the import changed', async () => {
  const recordLists = { contact: [buildContact({ name: 'Will', type: 'client' })] };

  const { records } = await importAndUndo('partners', 'Name,Rank,Points\nWill,Bronze,10', { recordLists });

  expect(listRecords(records, 'contact')).toMatchObject([{ type: 'client', rank: null }]);
  expect(listRecords(records, 'partnerPoints')).toEqual([]);
});

test('archives imported products and deletes their lots', async () => {
  const { records } = await importAndUndo('products', PRICE_LIST);

  expect(listRecords(records, 'product')).toMatchObject([{ archivedAt: NOW }]);
  expect(listRecords(records, 'stockLot')).toEqual([]);
});

test('keeps a product and lot from which a unit was sold', async () => {
  const buildLaterEdits = ([aloe]) => [buildCreate('sale', buildProductSale(aloe))];

  const { records } = await importAndUndo('products', PRICE_LIST, { buildLaterEdits });

  expect(listRecords(records, 'product')).toMatchObject([{ archivedAt: null }]);
  expect(listRecords(records, 'stockLot')).toHaveLength(1);
});

test('lets a corrected file restore an undone product', async () => {
  const undone = await importAndUndo('products', PRICE_LIST);

  const { records } = await importFile(undone.records, 'products', 'Product,Price,Stock\nAloe,40,4');

  expect(listRecords(records, 'product')).toMatchObject([{ price: '40', archivedAt: null }]);
});
