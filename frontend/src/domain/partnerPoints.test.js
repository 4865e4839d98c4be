import { buildPartnerPoints, buildRecords } from '../../test/factories';
import { buildPartnerPointsEdits, findPartnerPoints, listPartnerChartPoints } from './partnerPoints';

const contactId = 'carmen';
const month = '2027-03';
const records = buildRecords({
  partnerPoints: [
    buildPartnerPoints({
      id: 'newer',
      contactId,
      month,
      points: '640',
      editedAt: '2027-03-10T10:00:00.000Z',
    }),
    buildPartnerPoints({
      id: 'older',
      contactId,
      month,
      points: '700',
      editedAt: '2027-03-10T09:00:00.000Z',
    }),
    buildPartnerPoints({ contactId, month: '2026-12', points: '80.5' }),
  ],
});

const buildEdits = (values) =>
  buildPartnerPointsEdits(records, { id: 'created', contactId, month, ...values });

test('the later edit wins when a month has two records', () => {
  expect(findPartnerPoints(records, contactId, month)).toBe('640');
});

test('charts a month without a record as 0', () => {
  const points = listPartnerChartPoints(records, contactId, month).map((entry) => entry.points);

  expect(points).toEqual(['0', '0', '80.5', '0', '0', '640']);
});

test('creates a record for a new month', () => {
  expect(buildEdits({ month: '2027-04', points: '5' })).toEqual([
    {
      entity: 'partnerPoints',
      op: 'create',
      payload: { id: 'created', contactId, month: '2027-04', points: '5' },
    },
  ]);
});

test('updates the winning record of a month', () => {
  expect(buildEdits({ points: '5' })).toEqual([
    { entity: 'partnerPoints', op: 'update', payload: { id: 'newer', points: '5' } },
  ]);
});

test('writes nothing for an equal value', () => {
  expect(buildEdits({ points: '640.00' })).toEqual([]);
});

test('clears a month by deleting all of its records', () => {
  expect(buildEdits({ points: null })).toEqual([
    { entity: 'partnerPoints', op: 'delete', payload: { id: 'newer' } },
    { entity: 'partnerPoints', op: 'delete', payload: { id: 'older' } },
  ]);
});
