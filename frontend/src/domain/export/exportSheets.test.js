import {
  buildAppointment,
  buildConsumption,
  buildContact,
  buildInteraction,
  buildPartnerPoints,
  buildPayment,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildReminder,
  buildStockLot,
} from '../../../test/factories';
import { importFile, NOW, readImportFile, TODAY } from '../../../test/importHelpers';
import { writeXlsx } from '../../services/spreadsheets/writeXlsx';
import { createI18n } from '../../utils/i18n';
import { sortByName } from '../ordering';
import { getRecord, listRecords } from '../records';
import { getMonthTotals } from '../saleTotals';
import { getProductStock } from '../stock';
import { buildExportSheet, EXPORT_TABLE_NAMES } from './exportSheets';

const carmen = buildContact({ name: 'Carmen Villaseñor', type: 'partner', rank: 'Silver', followUpDays: 14 });
const ana = buildContact({
  name: 'Ana',
  phone: '+12025550143',
  notes: 'Likes "vanilla",\n<not> tea & 🍫',
  sponsorId: carmen.id,
});
const otherAna = buildContact({ name: 'Ana', phone: '+525555500142' });
const luis = buildContact({ name: 'Luis', type: 'prospect', phone: ana.phone });
const shake = buildProduct({ name: 'Shake', sku: '0105', price: '1.125', cost: '0.5', points: '23.95' });
const otherShake = buildProduct({ name: 'Shake', sku: '0106' });
const cocoa = buildProduct({ name: 'Cocoa', archivedAt: NOW });

const records = buildRecords({
  contact: [carmen, ana, otherAna, luis, buildContact({ name: 'Luz' }), buildContact({ name: 'Luz' })],
  product: [shake, otherShake, cocoa],
  stockLot: [
    buildStockLot({ productId: shake.id, quantity: 5 }),
    buildStockLot({ productId: shake.id, quantity: 5 }),
    buildStockLot({ productId: shake.id, quantity: 3, expiresOn: null }),
    buildStockLot({ productId: cocoa.id, quantity: 4, expiresOn: '2027-03-01' }),
  ],
  sale: [
    buildProductSale(shake, { contactId: ana.id, qty: 2, date: '2027-02-03', unpaidAmount: '1' }),
    buildProductSale(shake, { contactId: otherAna.id, qty: 2, date: '2027-02-03' }),
    buildProductSale(otherShake, { contactId: luis.id, date: '2027-03-02', deductsStock: false }),
    buildProductSale(cocoa, { contactId: 'a-deleted-contact', date: '2027-02-01' }),
  ],
  payment: [buildPayment({ contactId: ana.id })],
  interaction: [
    buildInteraction({ contactId: ana.id, at: '2027-03-01T03:30:00.000Z', text: 'Reorders soon' }),
  ],
  appointment: [buildAppointment({ contactId: ana.id })],
  reminder: [buildReminder()],
  consumption: [buildConsumption({ productId: shake.id })],
  partnerPoints: [buildPartnerPoints({ contactId: carmen.id, month: '2027-02', points: '640.5' })],
});

function buildSheet(tableName, { language = 'en', source = records } = {}) {
  return buildExportSheet(tableName, {
    records: source,
    today: TODAY,
    t: createI18n(language).getFixedT(null, 'importExport'),
  });
}

function describeBusiness(snapshot) {
  const describeContact = ({ name, type, phone, notes, rank, followUpDays, sponsorId }) =>
    [name, type, phone, notes, rank, followUpDays, getRecord(snapshot, 'contact', sponsorId)?.name].join();
  const describeProduct = (product) => [
    product.name,
    product.sku ?? null,
    product.price,
    Boolean(product.archivedAt),
    getProductStock(snapshot, product, TODAY).onHandCount,
  ];
  return {
    contacts: listRecords(snapshot, 'contact').map(describeContact).sort(),
    products: sortByName(listRecords(snapshot, 'product')).map(describeProduct),
    totals: ['2027-02', '2027-03'].map((month) => getMonthTotals(snapshot, month)),
    partnerPoints: listRecords(snapshot, 'partnerPoints').map(({ month, points }) => [month, points]),
  };
}

async function importWorkbook(target, language) {
  const workbook = await writeXlsx(EXPORT_TABLE_NAMES.map((name) => buildSheet(name, { language })));
  let snapshot = target;
  for (const kind of ['contacts', 'products', 'sales', 'partners']) {
    ({ records: snapshot } = await importFile(snapshot, kind, workbook));
  }
  return snapshot;
}

beforeEach(() => setTimeZone('America/Mexico_City'));

test.each(['en', 'es'])(
  'an export in %s gives an empty business the same contacts, stock and totals',
  async (language) => {
    const importedRecords = await importWorkbook(buildRecords(), language);

    expect(describeBusiness(importedRecords)).toEqual(describeBusiness(records));
  },
);

test('an export adds nothing to the business that it came from', async () => {
  expect(await importWorkbook(records, 'en')).toBe(records);
});

test.each(['=1+1', '+34 tea', '-tea', '@Ana'])(
  'an import reads the exported name %s unchanged',
  async (name) => {
    const source = buildRecords({ contact: [buildContact({ name })] });

    const workbook = await writeXlsx([buildSheet('contacts', { source })]);

    expect((await readImportFile('contacts', workbook)).values).toMatchObject([{ name }]);
  },
);

test('lists expired units apart from the stock', () => {
  expect(buildSheet('products').rows[0]).toEqual([
    'Cocoa',
    null,
    '20',
    '12',
    '5',
    10,
    0,
    '2027-03-01',
    3,
    '2027-03-10',
  ]);
});

test.each([
  ['payments', [['2027-03-10', 'Ana', '+12025550143', '10']]],
  ['interactions', [['2027-02-28', '21:30', 'Ana', 'Call', 'Reorders soon']]],
  ['consumption', [['2027-03-10', 'Shake', '0105', 1]]],
  [
    'calendar',
    [
      ['2027-03-10', '06:00', 'Reminder', 'Place my order', null, 'Open'],
      ['2027-03-10', '10:30', 'Appointment', 'Product demo', 'Ana', 'Scheduled'],
    ],
  ],
])('lists %s with names and local times', (tableName, expected) => {
  expect(buildSheet(tableName).rows).toEqual(expected);
});
