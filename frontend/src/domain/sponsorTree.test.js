import { buildContact, buildRecords } from '../../test/factories';
import { findSponsorError, flattenSponsorTree } from './sponsorTree';

function buildPartners(sponsorIdsById) {
  return Object.entries(sponsorIdsById).map(([id, sponsorId]) =>
    buildContact({ id, sponsorId, type: 'partner' }),
  );
}

/** Returns each id with one dash for each level of depth. */
function listIndentedIds(sponsorIdsById) {
  return flattenSponsorTree(buildPartners(sponsorIdsById)).map(
    ({ contact, depth }) => '-'.repeat(depth) + contact.id,
  );
}

describe('flattenSponsorTree', () => {
  test('lists each partner before their downline', () => {
    expect(listIndentedIds({ a: 'c', b: null, c: 'b', d: 'b', e: null })).toEqual([
      'b',
      '-c',
      '--a',
      '-d',
      'e',
    ]);
  });

  test('counts children and descendants', () => {
    const [root] = flattenSponsorTree(buildPartners({ a: null, b: 'a', c: 'b', d: 'a' }));

    expect(root).toMatchObject({ childCount: 2, descendantCount: 3 });
  });

  test('makes a partner whose sponsor was deleted a root', () => {
    expect(listIndentedIds({ a: 'deleted', b: 'a' })).toEqual(['a', '-b']);
  });

  test('lists a cycle once and keeps its downline attached', () => {
    expect(listIndentedIds({ a: 'b', b: 'c', c: 'b' })).toEqual(['b', '-a', '-c']);
  });

  test('lists a partner who is their own sponsor', () => {
    expect(listIndentedIds({ a: 'a' })).toEqual(['a']);
  });

  test('flattens a chain deeper than the call stack', () => {
    const partners = Array.from({ length: 20_000 }, (_, index) => ({ id: index + 1, sponsorId: index }));

    const nodes = flattenSponsorTree(partners);

    expect(nodes[0].descendantCount).toBe(19_999);
    expect(nodes[19_999].depth).toBe(19_999);
  });
});

describe('findSponsorError', () => {
  const partners = buildPartners({
    top: null,
    middle: 'top',
    bottom: 'middle',
    cycleA: 'cycleB',
    cycleB: 'cycleA',
  });
  const records = buildRecords({ contact: [...partners, buildContact({ id: 'client' })] });

  test.each([
    ['top', null, null],
    ['bottom', 'top', null],
    ['top', 'cycleA', null],
    ['top', 'top', 'self'],
    ['top', 'bottom', 'cycle'],
    ['top', 'client', 'notPartner'],
    ['top', 'deleted', 'notPartner'],
  ])('for %s, the sponsor %s gives %s', (contactId, sponsorId, expected) => {
    expect(findSponsorError(records, contactId, sponsorId)).toBe(expected);
  });
});
