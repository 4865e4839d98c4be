/** fast-check generators of a small business. Ids and dates come from small ranges, so that records collide. */
import * as fc from 'fast-check';

import { addDays } from '../src/utils/dates';
import {
  buildAppointment,
  buildBusiness,
  buildConsumption,
  buildContact,
  buildInteraction,
  buildPartnerPoints,
  buildPayment,
  buildProduct,
  buildSale,
  buildSaleLine,
  buildStockAdjustment,
  buildStockLot,
} from './factories';

export const TODAY = '2027-03-20';
const CONTACT_IDS = ['contact1', 'contact2', 'contact3', 'contact4'];
const PRODUCT_IDS = ['product1', 'product2'];
const LOT_IDS = ['lot1', 'lot2', 'lot3', 'lot4'];

const generateDate = (min, max) => fc.integer({ min, max }).map((dayCount) => addDays(TODAY, dayCount));

function generateInstant(min, max) {
  const hour = fc.constantFrom('02', '12', '23');
  return fc.tuple(generateDate(min, max), hour).map((parts) => `${parts.join('T')}:00:00.000Z`);
}

function generateList(buildRecord, fields, constraints = { maxLength: 8 }) {
  return fc.array(fc.record(fields).map(buildRecord), constraints);
}

function generateListWithIds(buildRecord, ids, fields) {
  return fc.tuple(...ids.map((id) => fc.record({ id: fc.constant(id), ...fields }).map(buildRecord)));
}

const contactId = fc.constantFrom(...CONTACT_IDS);
const productId = fc.constantFrom(...PRODUCT_IDS);
const qty = fc.integer({ min: 1, max: 4 });
const date = generateDate(-30, 0);
const amount = fc.constantFrom('5', '12.5');

export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/Mexico_City',
  'Europe/Madrid',
  'Pacific/Auckland',
);

/** Generates the argument of `createRecords`. */
export const recordListsArbitrary = fc.record({
  business: generateListWithIds(buildBusiness, ['business'], {
    restockLeadDays: fc.nat(10),
    notifyTime: fc.constantFrom('00:30', '08:00', '23:30'),
  }),
  contact: generateListWithIds(buildContact, CONTACT_IDS, {
    type: fc.constantFrom('client', 'prospect', 'partner'),
    followUpDays: fc.integer({ min: 1, max: 40 }),
    snoozedUntil: fc.option(generateDate(-10, 5)),
    sponsorId: fc.option(contactId),
  }),
  product: generateListWithIds(buildProduct, PRODUCT_IDS, { daysPerUnit: fc.nat(15) }),
  stockLot: generateListWithIds(buildStockLot, LOT_IDS, {
    productId,
    quantity: fc.integer({ min: 1, max: 10 }),
    receivedOn: generateDate(-30, -10),
    expiresOn: fc.option(generateDate(-10, 40)),
  }),
  stockAdjustment: generateList(buildStockAdjustment, {
    lotId: fc.constantFrom(...LOT_IDS),
    reason: fc.constantFrom('gift', 'damaged', 'expired', 'count'),
    qty,
    date,
  }),
  sale: generateList(buildSale, {
    contactId,
    date,
    deductsStock: fc.boolean(),
    unpaidAmount: amount,
    lines: generateList(buildSaleLine, { productId, qty }, { minLength: 1, maxLength: 3 }),
  }),
  payment: generateList(buildPayment, { contactId, amount }),
  consumption: generateList(buildConsumption, { productId, qty, date }),
  interaction: generateList(buildInteraction, {
    contactId,
    kind: fc.constantFrom('call', 'note'),
    at: generateInstant(-30, -1),
  }),
  appointment: generateList(buildAppointment, {
    contactId: fc.option(contactId),
    status: fc.constantFrom('scheduled', 'done', 'cancelled'),
    startsAt: generateInstant(-3, 5),
  }),
  partnerPoints: generateList(buildPartnerPoints, {
    contactId,
    month: fc.constantFrom('2027-02', '2027-03'),
    points: amount,
  }),
});
