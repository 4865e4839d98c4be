import {
  buildAppointment,
  buildBusiness,
  buildContact,
  buildInteraction,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildSale,
  buildSaleLine,
} from '../../test/factories';
import { toEpochDay } from '../utils/dates';
import { listDuePeriods, listFollowUpPlans } from './followUpPlan';

const client = buildContact({ createdAt: '2027-03-01T09:00:00.000Z', followUpDays: 30 });
const prospect = { ...client, type: 'prospect' };
const partner = { ...client, type: 'partner' };
const contactId = client.id;
const shake = buildProduct({ daysPerUnit: 10 });
const tea = buildProduct({ daysPerUnit: 25 });

/** Due from March 18; runs out on March 21. */
const shakeSale = buildProductSale(shake, { contactId, qty: 2, date: '2027-03-01' });

const buildCall = (date) => buildInteraction({ contactId, at: `${date}T12:00:00.000Z` });

function listReasons(recordLists, date) {
  const records = buildRecords({ contact: [client], product: [shake, tea], ...recordLists });
  return listDuePeriods(listFollowUpPlans(records), toEpochDay(date)).map((period) => period.reason);
}

describe('restock', () => {
  test.each([
    ['2027-03-17', []],
    ['2027-03-18', ['restockDue']],
    ['2027-03-21', ['restockDue']],
    ['2027-03-22', ['restockOverdue']],
    ['2028-03-22', ['restockOverdue']],
  ])('on %s, 20 days of supply sold on March 1 give %j', (date, expected) => {
    expect(listReasons({ sale: [shakeSale] }, date)).toEqual(expected);
  });

  test('follows restockLeadDays', () => {
    const business = [buildBusiness({ restockLeadDays: 7 })];

    expect(listReasons({ business, sale: [shakeSale] }, '2027-03-14')).toEqual(['restockDue']);
  });

  test.each([prospect, partner])('outranks the usual reason of a $type who buys', (contact) => {
    expect(listReasons({ contact: [contact], sale: [shakeSale] }, '2027-03-18')).toEqual(['restockDue']);
  });

  test('chooses the latest sale by date, not by when it was entered', () => {
    const backdatedSale = buildProductSale(tea, {
      contactId,
      date: '2027-01-05',
      createdAt: '2027-03-11T09:00:00.000Z',
    });

    expect(listReasons({ sale: [shakeSale, backdatedSale] }, '2027-03-12')).toEqual([]);
  });

  test('sums one product across the lines and sales of the latest date', () => {
    const lines = [buildSaleLine({ productId: shake.id }), buildSaleLine({ productId: shake.id })];
    const sale = [shakeSale, buildSale({ contactId, date: '2027-03-01', lines })];

    expect(listReasons({ sale }, '2027-04-10')).toEqual(['restockDue']);
    expect(listReasons({ sale }, '2027-04-11')).toEqual(['restockOverdue']);
  });

  test('never applies to a product whose daysPerUnit is 0', () => {
    const product = [{ ...shake, daysPerUnit: 0 }];

    expect(listReasons({ product, sale: [shakeSale] }, '2027-03-02')).toEqual([]);
  });

  test('ignores a line whose product has not been pulled yet', () => {
    expect(listReasons({ product: [], sale: [shakeSale] }, '2027-03-22')).toEqual([]);
  });
});

describe('hiding a restock', () => {
  test.each([
    ['2027-03-17', '2027-03-18', ['restockDue']],
    ['2027-03-18', '2027-03-21', []],
    ['2027-03-21', '2027-03-22', ['restockOverdue']],
    ['2027-03-22', '2027-03-28', []],
    ['2027-03-22', '2027-03-29', ['restockOverdue']],
    ['2027-03-28', '2027-04-04', ['restockOverdue']],
    ['2027-03-29', '2027-04-27', []],
    ['2027-03-29', '2027-04-28', ['restockOverdue']],
  ])('after a call on %s, %s gives %j', (callDate, date, expected) => {
    expect(listReasons({ sale: [shakeSale], interaction: [buildCall(callDate)] }, date)).toEqual(expected);
  });

  test('does not hide another product that becomes due after the call', () => {
    const sale = [shakeSale, buildProductSale(tea, { contactId, date: '2027-03-01' })];

    expect(listReasons({ sale, interaction: [buildCall('2027-03-22')] }, '2027-03-23')).toEqual([
      'restockDue',
    ]);
  });

  test('ignores a call made before the sale, however long the lead time', () => {
    const business = [buildBusiness({ restockLeadDays: 30 })];
    const interaction = [buildCall('2027-02-28')];

    expect(listReasons({ business, sale: [shakeSale], interaction }, '2027-03-01')).toEqual(['restockDue']);
  });
});

describe('inactivity', () => {
  test.each([
    ['prospect', '2027-03-30', []],
    ['prospect', '2027-03-31', ['prospectFollowUp']],
    ['partner', '2027-03-14', []],
    ['partner', '2027-03-15', ['partnerCheckIn']],
    ['client', '2027-03-30', []],
    ['client', '2027-03-31', ['coldClient']],
  ])('for a %s called on March 1, %s gives %j', (type, date, expected) => {
    const contact = [{ ...client, type, createdAt: '2026-01-01T09:00:00.000Z' }];

    expect(listReasons({ contact, interaction: [buildCall('2027-03-01')] }, date)).toEqual(expected);
  });

  test.each([
    ['prospect', '2027-03-01', ['prospectFollowUp']],
    ['partner', '2027-03-01', ['partnerCheckIn']],
    ['client', '2027-03-30', []],
    ['client', '2027-03-31', ['coldClient']],
  ])('for a never-contacted %s added on March 1, %s gives %j', (type, date, expected) => {
    expect(listReasons({ contact: [{ ...client, type }] }, date)).toEqual(expected);
  });

  test('a sale keeps a client from going cold', () => {
    const sale = [buildProductSale(shake, { contactId, qty: 9, date: '2027-03-20' })];

    expect(listReasons({ sale }, '2027-04-18')).toEqual([]);
    expect(listReasons({ sale }, '2027-04-19')).toEqual(['coldClient']);
  });

  test('a note is not a contact', () => {
    const interaction = [buildInteraction({ contactId, kind: 'note' })];

    expect(listReasons({ contact: [prospect], interaction }, '2027-03-11')).toEqual(['prospectFollowUp']);
  });

  test.each([
    ['done', []],
    ['scheduled', ['prospectFollowUp']],
    ['cancelled', ['prospectFollowUp']],
  ])('a %s appointment of yesterday gives %j', (status, expected) => {
    const appointment = [buildAppointment({ contactId, status, startsAt: '2027-03-10T16:00:00.000Z' })];

    expect(listReasons({ contact: [prospect], appointment }, '2027-03-11')).toEqual(expected);
  });

  test('counts from the local date of the last contact', () => {
    setTimeZone('America/Mexico_City');
    const interaction = [buildInteraction({ contactId, at: '2027-03-02T03:00:00.000Z' })];

    expect(listReasons({ contact: [partner], interaction }, '2027-03-15')).toEqual(['partnerCheckIn']);
  });
});

test.each([
  ['scheduled', ['appointmentToday']],
  ['cancelled', ['restockDue']],
])('a due restock and a %s appointment today give %j', (status, expected) => {
  const appointment = [buildAppointment({ contactId, status, startsAt: '2027-03-18T16:00:00.000Z' })];

  expect(listReasons({ sale: [shakeSale], appointment }, '2027-03-18')).toEqual(expected);
});

test.each([
  ['2027-03-10', []],
  ['2027-03-11', ['prospectFollowUp']],
])('on %s, a prospect snoozed until March 11 gives %j', (date, expected) => {
  expect(listReasons({ contact: [{ ...prospect, snoozedUntil: '2027-03-11' }] }, date)).toEqual(expected);
});
