import { buildContact, buildPartnerPoints, buildRecords } from '../../../test/factories';
import { importFile } from '../../../test/importHelpers';
import { findPartnerPoints } from '../partnerPoints';
import { getRecord, listRecords } from '../records';

const REPORT = 'Name,Sponsor,Rank,Points\nWill,Carmen,Bronze,215.5\nCarmen,,Silver,640';

const importReport = (content, recordLists, options) =>
  importFile(buildRecords(recordLists), 'partners', content, options);

test('creates a sponsor before the partner listed above them', async () => {
  const { edits } = await importReport(REPORT);

  const [carmen, will] = edits.map(({ payload }) => payload);
  expect(carmen).toMatchObject({ name: 'Carmen', type: 'partner', rank: 'Silver' });
  expect(will).toMatchObject({ name: 'Will', sponsorId: carmen.id });
});

test('makes a stored client a partner with the report’s rank and points', async () => {
  const will = buildContact({ name: 'Will', type: 'client' });

  const { records } = await importReport(REPORT, { contact: [will] }, { month: '2027-02' });

  expect(getRecord(records, 'contact', will.id)).toMatchObject({ type: 'partner', rank: 'Bronze' });
  expect(findPartnerPoints(records, will.id, '2027-02')).toBe('215.5');
});

test('keeps the rank when the report is older than the partner’s latest points', async () => {
  const will = buildContact({ name: 'Will', type: 'partner', rank: 'Gold' });
  const partnerPoints = [buildPartnerPoints({ contactId: will.id, month: '2027-03' })];

  const { records } = await importReport(REPORT, { contact: [will], partnerPoints }, { month: '2026-06' });

  expect(getRecord(records, 'contact', will.id).rank).toBe('Gold');
});

test('tells sponsors with one name apart by id', async () => {
  const { records } = await importReport(
    'ID,Name,Sponsor ID,Rank\n1,Carmen,,Silver\n2,Carmen,,Gold\n3,Will,2,',
  );

  const will = listRecords(records, 'contact').find(({ name }) => name === 'Will');
  expect(getRecord(records, 'contact', will.sponsorId).rank).toBe('Gold');
});

test.each([
  ['is unknown', 'Will,Rosa'],
  ['would form a cycle', 'Will,Carmen\nCarmen,Will'],
])('leaves unlinked a sponsor who %s', async (_, lines) => {
  const { outcomes, records } = await importReport(`Name,Sponsor\n${lines}`);

  expect(outcomes[0].isSponsorMissing).toBe(true);
  expect(listRecords(records, 'contact').filter(({ sponsorId }) => sponsorId)).toEqual([]);
});

test('adds nothing the second time', async () => {
  const { records } = await importReport(REPORT);

  const { edits } = await importFile(records, 'partners', REPORT);

  expect(edits).toEqual([]);
});

test('counts the same people with another month’s points as updates', async () => {
  const { records } = await importReport(REPORT, {}, { month: '2027-02' });

  const { statuses } = await importFile(records, 'partners', REPORT, { month: '2027-03' });

  expect(statuses).toEqual(['updated', 'updated']);
});
