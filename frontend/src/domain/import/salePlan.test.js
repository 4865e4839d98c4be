import {
  buildContact,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildStockLot,
} from '../../../test/factories';
import { applyEdits, importFile, TODAY } from '../../../test/importHelpers';
import { buildUpdate } from '../edits';
import { listRecords } from '../records';
import { getMonthTotals } from '../saleTotals';
import { getProductStock } from '../stock';

const ana = buildContact({ name: 'Ana' });
const tea = buildProduct({ name: 'Tea', price: '20.00', cost: '12', points: '5' });

const createStoredRecords = (recordLists) => buildRecords({ contact: [ana], product: [tea], ...recordLists });

function importSales(lines, records = createStoredRecords(), options = {}) {
  return importFile(records, 'sales', `Date,Client,Product,Qty,Price\n${lines}`, options);
}

test('groups rows into one sale per contact and date', async () => {
  const { records } = await importSales(
    '2027-01-05,Ana,Tea,1,20\n2027-01-06,Ana,Tea,2,20\n2027-01-05, ana ,Tea,3,18',
  );

  expect(listRecords(records, 'sale')).toMatchObject([
    { contactId: ana.id, date: '2027-01-05', source: 'manual', lines: [{ qty: 1 }, { qty: 3 }] },
    { contactId: ana.id, date: '2027-01-06', source: 'manual', lines: [{ qty: 2 }] },
  ]);
});

test('counts in the month’s totals with the product’s cost and points', async () => {
  const { records } = await importSales('2027-01-05,Ana,Tea,3,18');

  expect(getMonthTotals(records, '2027-01')).toMatchObject({ amount: '54', profit: '18', points: '15' });
});

test('deducts no stock', async () => {
  const stockLot = [buildStockLot({ productId: tea.id, quantity: 10 })];

  const { records } = await importSales('2027-01-05,Ana,Tea,3,18', createStoredRecords({ stockLot }));

  expect(getProductStock(records, tea, TODAY).onHandCount).toBe(10);
});

test('creates a missing contact before their sale', async () => {
  const { edits } = await importSales('2027-01-05,Luz,Tea,1,20');

  expect(edits).toMatchObject([
    { entity: 'contact', payload: { name: 'Luz', type: 'client' } },
    { entity: 'sale', payload: { contactId: edits[0].payload.id } },
  ]);
});

test('reports an unknown product and creates nothing for its row', async () => {
  const { outcomes, edits } = await importSales('2027-01-05,Luz,Cream,1,20');

  expect(outcomes).toMatchObject([{ status: 'invalid', error: { code: 'unknownProduct' } }]);
  expect(edits).toEqual([]);
});

test('reports a name that two products have', async () => {
  const product = [buildProduct({ name: 'Tea', sku: 'A' }), buildProduct({ name: 'Tea', sku: 'B' })];

  const { outcomes } = await importSales('2027-01-05,Ana,Tea,1,20', createStoredRecords({ product }));

  expect(outcomes).toMatchObject([{ error: { code: 'ambiguousProduct' } }]);
});

test('matches identical rows to stored lines by occurrence', async () => {
  const sale = [buildProductSale(tea, { contactId: ana.id, date: '2027-01-05' })];

  const { statuses } = await importSales(
    '2027-01-05,Ana,Tea,1,20\n2027-01-05,Ana,Tea,1,20',
    createStoredRecords({ sale }),
  );

  expect(statuses).toEqual(['duplicate', 'new']);
});

test('adds nothing the second time, even for rows without a price after the product’s price changed', async () => {
  const lines = '2027-01-05,Luz,Tea,1,\n2027-01-05,Luz,Tea,1,18';
  const { records } = await importSales(lines);

  const { edits } = await importSales(
    lines,
    applyEdits(records, [buildUpdate('product', tea.id, { price: '25' })]),
  );

  expect(edits).toEqual([]);
});

test('splits a sale of more than 100 lines', async () => {
  const { edits } = await importSales('2027-01-05,Ana,Tea,1,20\n'.repeat(101));

  expect(edits.map(({ payload }) => payload.lines.length)).toEqual([100, 1]);
});

describe('with two contacts of one name', () => {
  const line = '2027-01-05,Ana,Tea,1,20';
  const contact = [
    buildContact({ name: 'Ana', phone: '+12025550111' }),
    buildContact({ name: 'Ana', phone: '+12025550122' }),
  ];

  test('gives the sale to neither, and asks', async () => {
    const { questions } = await importSales(line, createStoredRecords({ contact }));

    expect(questions).toMatchObject([{ candidates: contact, selectedId: null }]);
  });

  async function importWithAnswer(contactId) {
    const { questions } = await importSales(line, createStoredRecords({ contact }));
    return importSales(line, createStoredRecords({ contact }), {
      decisions: { [questions[0].key]: contactId },
    });
  }

  test('gives the sale to the contact that the user chose', async () => {
    const { records } = await importWithAnswer(contact[1].id);

    expect(listRecords(records, 'sale')).toMatchObject([{ contactId: contact[1].id }]);
  });

  test('adds nothing the second time, without the earlier answer', async () => {
    const { records } = await importWithAnswer(contact[1].id);

    const { edits } = await importSales(line, records);

    expect(edits).toEqual([]);
  });
});

describe('with only a first name', () => {
  const line = '2027-01-05,Greg,Tea,1,20';
  const tanaka = buildContact({ name: 'Greg Tanaka' });
  const wilson = buildContact({ name: 'Greg Wilson' });

  test('proposes the only contact with that first name', async () => {
    const contact = [tanaka, buildContact({ name: 'Gregory Hall' })];

    const { questions } = await importSales(line, createStoredRecords({ contact }));

    expect(questions).toMatchObject([{ candidates: [tanaka], selectedId: tanaka.id }]);
  });

  test('proposes neither of two such contacts, and asks', async () => {
    const { questions } = await importSales(line, createStoredRecords({ contact: [tanaka, wilson] }));

    expect(questions).toMatchObject([{ candidates: [tanaka, wilson], selectedId: null }]);
  });

  test('proposes nobody when the file has another person with that first name', async () => {
    const lines = `${line}\n2027-01-06,Greg Wilson,Tea,1,20`;

    const { questions } = await importSales(lines, createStoredRecords({ contact: [tanaka] }));

    expect(questions).toMatchObject([{ candidates: [tanaka], selectedId: null }]);
  });
});
