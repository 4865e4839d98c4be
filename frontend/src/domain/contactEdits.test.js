import { buildContact, buildPartnerPoints, buildRecords } from '../../test/factories';
import { buildContactEdits } from './contactEdits';
import { buildCreate, buildDelete, buildUpdate } from './edits';

const month = '2027-03';
const partner = buildContact({ type: 'partner' });
const savedPoints = buildPartnerPoints({ contactId: partner.id, month, points: '100' });
const records = buildRecords({ contact: [partner], partnerPoints: [savedPoints] });

function buildPartnerEdits(fields) {
  const submission = { id: partner.id, original: partner, fields };
  return buildContactEdits(records, submission, { id: 'unused', month, points: '100' });
}

test('creates a partner before the points that refer to it', () => {
  const submission = { id: 'nora', fields: { name: 'Nora', type: 'partner', monthlyPoints: '640' } };

  expect(buildContactEdits(records, submission, { id: 'points', month, points: null })).toEqual([
    buildCreate('contact', { id: 'nora', name: 'Nora', type: 'partner' }),
    buildCreate('partnerPoints', { id: 'points', contactId: 'nora', month, points: '640' }),
  ]);
});

test('updates only the points when nothing else changed', () => {
  expect(buildPartnerEdits({ type: 'partner', monthlyPoints: '0' })).toEqual([
    buildUpdate('partnerPoints', savedPoints.id, { points: '0' }),
  ]);
});

test('deletes the points of the month when they are cleared', () => {
  expect(buildPartnerEdits({ type: 'partner', monthlyPoints: null })).toEqual([
    buildDelete('partnerPoints', savedPoints.id),
  ]);
});

test('keeps the points of a partner who becomes a client', () => {
  expect(buildPartnerEdits({ type: 'client' })).toEqual([
    buildUpdate('contact', partner.id, { type: 'client' }),
  ]);
});
