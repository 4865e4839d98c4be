import { buildContact, buildInteraction, buildPartnerPoints, buildRecords } from '../../test/factories';
import {
  listMembersNeedingSupport,
  listSponsoredContacts,
  listTeam,
  listTopPartners,
  listVisibleMembers,
  searchMembers,
  sumTeamPoints,
} from './team';

const TODAY = '2027-03-20';

function buildPartner(name, overrides) {
  return buildContact({
    id: name,
    name,
    type: 'partner',
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  });
}

const buildPoints = (contactId, month, points) => buildPartnerPoints({ contactId, month, points });
const listNames = (members) => members.map((member) => member.contact.name);

describe('a team of four', () => {
  const records = buildRecords({
    contact: [
      buildPartner('Zoe', { rank: 'Rubí' }),
      buildPartner('Will', { sponsorId: 'Carmen' }),
      buildPartner('Ana', { sponsorId: 'Will' }),
      buildPartner('Carmen'),
    ],
    partnerPoints: [
      buildPoints('Carmen', '2027-02', '100'),
      buildPoints('Carmen', '2027-03', '90.1'),
      buildPoints('Will', '2027-03', '215.2'),
      buildPoints('Ana', '2027-03', '1000'),
    ],
    interaction: [buildInteraction({ contactId: 'Carmen', at: '2027-03-17T09:00:00.000Z' })],
  });
  const team = listTeam(records, TODAY);

  test('adds everyone below a partner to their group points', () => {
    expect(team.map(({ contact, groupPoints }) => [contact.name, groupPoints])).toEqual([
      ['Carmen', '1305.3'],
      ['Will', '1215.2'],
      ['Ana', '1000'],
      ['Zoe', '0'],
    ]);
  });

  test('gives the change from last month and the days since contact', () => {
    expect(team[0]).toMatchObject({ points: '90.1', pointsChange: '-9.9', daysSinceContact: 3 });
  });

  test.each([
    ['Carmen', ['Carmen', 'Zoe']],
    ['Will', ['Carmen', 'Will', 'Zoe']],
  ])('collapsing %s leaves %j', (collapsedId, expected) => {
    expect(listNames(listVisibleMembers(team, new Set([collapsedId])))).toEqual(expected);
  });

  test('gives the figures of an earlier month', () => {
    expect(listTeam(records, TODAY, '2027-02')[0]).toMatchObject({
      points: '100',
      groupPoints: '100',
    });
  });

  test.each([
    ['2027-02', null],
    ['2027-04', '90.1'],
  ])('gives no change for %s, because one of the two months has no record', (month, previousPoints) => {
    expect(listTeam(records, '2027-04-01', month)[0]).toMatchObject({ pointsChange: null, previousPoints });
  });

  test('counts each partner once in the team total', () => {
    expect(sumTeamPoints(team)).toBe('1305.3');
  });

  test.each([
    ['2027-03', ['Ana', 'Will', 'Carmen', 'Zoe']],
    ['2027-02', ['Carmen', 'Ana', 'Will', 'Zoe']],
  ])('ranks partners by their own points in %s', (month, expected) => {
    expect(listNames(listTopPartners(records, month, TODAY))).toEqual(expected);
  });

  test.each([
    ['CARM', ['Carmen']],
    ['rubi', ['Zoe']],
  ])('searching for %s finds %j', (query, expected) => {
    expect(listNames(searchMembers(team, query))).toEqual(expected);
  });

  test('filters the partners who need support', () => {
    expect(listNames(listMembersNeedingSupport(team))).toEqual(['Will', 'Ana', 'Zoe']);
  });

  test('lists only directly sponsored contacts', () => {
    expect(listSponsoredContacts(records, 'Carmen')).toMatchObject([{ name: 'Will' }]);
  });
});

describe('supportReasons', () => {
  function listReasons(recordLists) {
    const records = buildRecords({
      contact: [buildPartner('Will')],
      interaction: [buildInteraction({ contactId: 'Will', at: '2027-03-19T09:00:00.000Z' })],
      partnerPoints: [buildPoints('Will', '2027-02', '300')],
      ...recordLists,
    });
    return listTeam(records, TODAY)[0].supportReasons;
  }

  test.each([
    ['2027-03-07', []],
    ['2027-03-06', ['noContact']],
  ])('on March 20, a last contact on %s gives %j', (date, expected) => {
    const interaction = [buildInteraction({ contactId: 'Will', at: `${date}T09:00:00.000Z` })];

    expect(listReasons({ interaction })).toEqual(expected);
  });

  test('flag a partner who was never contacted', () => {
    expect(listReasons({ interaction: [] })).toEqual(['noContact']);
  });

  test.each([
    ['200.01', []],
    ['200', ['pointsDown']],
    ['0', ['noPoints']],
  ])('300 points in January and %s in February give %j', (points, expected) => {
    const partnerPoints = [buildPoints('Will', '2027-01', '300'), buildPoints('Will', '2027-02', points)];

    expect(listReasons({ partnerPoints })).toEqual(expected);
  });

  test('treat a month without a record as zero', () => {
    expect(listReasons({ partnerPoints: [] })).toEqual(['noPoints']);
  });

  test('expect no points for last month from a partner added this month', () => {
    const contact = [buildPartner('Will', { createdAt: '2027-03-02T09:00:00.000Z' })];

    expect(listReasons({ contact, partnerPoints: [] })).toEqual([]);
  });
});
