import {
  buildAppointment,
  buildContact,
  buildInteraction,
  buildPartnerPoints,
  buildRecords,
  buildSale,
} from '../../test/factories';
import { getContactSummary, getCurrentRank } from './contactSummary';

const TODAY = '2027-03-10';
const contactId = 'ana';

test('has no dates for a contact without history', () => {
  expect(getContactSummary(buildRecords(), contactId, TODAY)).toEqual({
    lastContactAt: null,
    daysSinceContact: null,
    lastSaleDate: null,
    boughtAmount: '0',
    owedAmount: '0',
    creditAmount: '0',
    monthlyPoints: null,
  });
});

test('summarizes sales, balance, last contact and points', () => {
  const records = buildRecords({
    sale: [
      buildSale({ contactId, date: '2027-02-16', unpaidAmount: '5' }),
      buildSale({ contactId, date: '2027-01-04' }),
    ],
    interaction: [buildInteraction({ contactId, at: '2027-02-26T18:00:00.000Z' })],
    partnerPoints: [buildPartnerPoints({ contactId, month: '2027-03', points: '640' })],
  });

  expect(getContactSummary(records, contactId, TODAY)).toEqual({
    lastContactAt: '2027-02-26T18:00:00.000Z',
    daysSinceContact: 12,
    lastSaleDate: '2027-02-16',
    boughtAmount: '40',
    owedAmount: '5',
    creditAmount: '0',
    monthlyPoints: '640',
  });
});

test('counts an appointment that was completed ahead of its date from its completion', () => {
  const appointment = [
    buildAppointment({
      contactId,
      status: 'done',
      startsAt: '2027-03-12T09:00:00.000Z',
      editedAt: '2027-03-07T09:00:00.000Z',
    }),
  ];

  expect(getContactSummary(buildRecords({ appointment }), contactId, TODAY).daysSinceContact).toBe(3);
});

test.each([
  ['partner', 'Silver', 'Silver'],
  ['partner', undefined, null],
  ['client', 'Silver', null],
])('the current rank of a %s with rank %s is %s', (type, rank, expected) => {
  expect(getCurrentRank(buildContact({ type, rank }))).toBe(expected);
});
