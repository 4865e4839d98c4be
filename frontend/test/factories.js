/** Builders of valid in-memory records. A test overrides the fields that it depends on. */
import { createRecords } from '../src/domain/records';

const DEFAULT_DATE = '2027-03-10';
const DEFAULT_INSTANT = '2027-03-10T09:00:00.000Z';
const OWNER_EMAIL = 'rosa@example.com';

let idCount = 0;

/** Returns a new UUID. Ids sort in the order in which they were generated. */
export function generateTestId() {
  idCount += 1;
  return `00000000-0000-4000-a000-${String(idCount).padStart(12, '0')}`;
}

function buildRecord(fields) {
  return {
    id: generateTestId(),
    createdAt: DEFAULT_INSTANT,
    editedAt: DEFAULT_INSTANT,
    editedBy: OWNER_EMAIL,
    ...fields,
  };
}

export function buildBusiness(overrides) {
  return buildRecord({
    name: 'Rosa’s Wellness',
    currency: 'USD',
    pointsGoal: 2500,
    notifyTime: '08:00',
    restockLeadDays: 3,
    timeZone: 'UTC',
    countryCode: 'US',
    assistantName: 'Lía',
    ...overrides,
  });
}

export function buildContact(overrides) {
  return buildRecord({ name: 'Ana Robles', type: 'client', followUpDays: 30, ...overrides });
}

export function buildProduct(overrides) {
  return buildRecord({
    name: 'Vanilla Shake',
    price: '20',
    cost: '12',
    points: '5',
    daysPerUnit: 10,
    ...overrides,
  });
}

export function buildStockLot(overrides) {
  return buildRecord({
    productId: generateTestId(),
    quantity: 10,
    receivedOn: '2027-01-01',
    expiresOn: '2028-12-31',
    ...overrides,
  });
}

export function buildStockAdjustment(overrides) {
  return buildRecord({ lotId: generateTestId(), reason: 'gift', qty: 1, date: DEFAULT_DATE, ...overrides });
}

export function buildSaleLine(overrides) {
  return {
    id: generateTestId(),
    productId: generateTestId(),
    qty: 1,
    unitPrice: '20',
    unitCost: '12',
    points: '5',
    ...overrides,
  };
}

export function buildSale(overrides) {
  return buildRecord({
    contactId: generateTestId(),
    date: DEFAULT_DATE,
    source: 'manual',
    lines: [buildSaleLine()],
    deductsStock: true,
    unpaidAmount: '0',
    ...overrides,
  });
}

/** Builds a sale of `qty` units of `product`, at the product's price, cost and points. */
export function buildProductSale(product, { qty = 1, ...overrides } = {}) {
  const line = buildSaleLine({
    productId: product.id,
    qty,
    unitPrice: product.price,
    unitCost: product.cost,
    points: product.points,
  });
  return buildSale({ lines: [line], ...overrides });
}

export function buildPayment(overrides) {
  return buildRecord({ contactId: generateTestId(), amount: '10', date: DEFAULT_DATE, ...overrides });
}

export function buildConsumption(overrides) {
  return buildRecord({ productId: generateTestId(), qty: 1, date: DEFAULT_DATE, ...overrides });
}

export function buildInteraction(overrides) {
  return buildRecord({ contactId: generateTestId(), kind: 'call', at: DEFAULT_INSTANT, ...overrides });
}

export function buildAppointment(overrides) {
  return buildRecord({
    title: 'Product demo',
    startsAt: '2027-03-10T16:30:00.000Z',
    status: 'scheduled',
    ...overrides,
  });
}

export function buildReminder(overrides) {
  return buildRecord({
    text: 'Place my order',
    dueAt: '2027-03-10T12:00:00.000Z',
    status: 'open',
    ...overrides,
  });
}

export function buildPartnerPoints(overrides) {
  return buildRecord({ contactId: generateTestId(), month: '2027-03', points: '100', ...overrides });
}

export function buildChatMessage(overrides) {
  return buildRecord({
    role: 'user',
    text: 'sold two shakes to Ana today',
    at: DEFAULT_INSTANT,
    ...overrides,
  });
}

export function buildMessageTemplate(overrides) {
  return buildRecord({ reason: 'restockDue', text: 'Hi! Shall I bring you more?', ...overrides });
}

/** Builds a `records` snapshot that has a default business unless `recordListsByEntity` lists one. */
export function buildRecords(recordListsByEntity) {
  return createRecords({ business: [buildBusiness()], ...recordListsByEntity });
}
