import { weakMapMemoize } from 'reselect';

import { compareValues } from '../utils/collections';
import { getMonth, getTimeZoneKey, listMonthsEndingAt, toLocalDate } from '../utils/dates';
import { fromFixedPoint, toFixedPoint } from '../utils/decimal';
import { createMemoCache } from '../utils/memoCache';
import { countDaysSinceContact, getLastContactAt, PARTNER_CHECK_IN_DAYS } from './lastContact';
import { sortByName } from './ordering';
import { findPartnerPoints } from './partnerPoints';
import { listRecords } from './records';
import { flattenSponsorTree } from './sponsorTree';

/**
 * @typedef {object} TeamMember
 * @property {object} contact
 * @property {number} depth 0 for a partner with no sponsor in the team.
 * @property {number} childCount
 * @property {number} descendantCount
 * @property {string} points This month's own points; '0' when none are recorded.
 * @property {string} groupPoints This month's points of the partner and everyone below.
 * @property {string} pointsChange This month's own points minus last month's.
 * @property {number | null} daysSinceContact Null when the partner was never contacted.
 * @property {boolean} isCheckInDue Never contacted, or not for 14 days.
 * @property {('noContact' | 'noPoints' | 'pointsDown')[]} supportReasons Empty unless the partner needs support.
 *   'noPoints' and 'pointsDown' describe last month, because the current month is incomplete.
 */

const getSponsorNodes = weakMapMemoize((contacts) =>
  flattenSponsorTree(sortByName(contacts.filter((contact) => contact.type === 'partner'))),
);

function findPointsReason(records, contact, { lastMonth, monthBeforeLast }) {
  const recordedPoints = findPartnerPoints(records, contact.id, lastMonth);
  if (recordedPoints === null) {
    const isNewPartner = getMonth(toLocalDate(contact.createdAt)) > lastMonth;
    return isNewPartner ? null : 'noPoints';
  }
  const points = toFixedPoint(recordedPoints);
  if (points === 0n) {
    return 'noPoints';
  }
  const earlierPoints = toFixedPoint(findPartnerPoints(records, contact.id, monthBeforeLast) ?? '0');
  const isDownByAThird = 3n * (earlierPoints - points) >= earlierPoints;
  return isDownByAThird ? 'pointsDown' : null;
}

/** Children follow their parent in `nodes`, so one backward pass adds every subtree to its parent. */
function sumSubtrees(nodes, values) {
  const sums = [...values];
  for (let index = nodes.length - 1; index >= 0; index -= 1) {
    const { parentIndex } = nodes[index];
    if (parentIndex !== null) {
      sums[parentIndex] += sums[index];
    }
  }
  return sums;
}

function computeTeam(records, nodes, today) {
  const [monthBeforeLast, lastMonth, thisMonth] = listMonthsEndingAt(getMonth(today), 3);
  const listPoints = (month) =>
    nodes.map(({ contact }) => toFixedPoint(findPartnerPoints(records, contact.id, month) ?? '0'));
  const ownPoints = listPoints(thisMonth);
  const lastMonthPoints = listPoints(lastMonth);
  const groupPoints = sumSubtrees(nodes, ownPoints);

  return nodes.map(({ contact, depth, childCount, descendantCount }, index) => {
    const daysSinceContact = countDaysSinceContact(getLastContactAt(records, contact.id), today);
    const isCheckInDue = daysSinceContact === null || daysSinceContact >= PARTNER_CHECK_IN_DAYS;
    const contactReason = isCheckInDue ? 'noContact' : null;
    const pointsReason = findPointsReason(records, contact, { lastMonth, monthBeforeLast });
    return {
      contact,
      depth,
      childCount,
      descendantCount,
      points: fromFixedPoint(ownPoints[index]),
      groupPoints: fromFixedPoint(groupPoints[index]),
      pointsChange: fromFixedPoint(ownPoints[index] - lastMonthPoints[index]),
      daysSinceContact,
      isCheckInDue,
      supportReasons: [contactReason, pointsReason].filter(Boolean),
    };
  });
}

const memoizeTeam = createMemoCache();

/** @returns {TeamMember[]} Every partner, depth-first, with siblings in alphabetical order. */
export function listTeam(records, today) {
  const nodes = getSponsorNodes(listRecords(records, 'contact'));
  const dependencies = [
    listRecords(records, 'partnerPoints'),
    listRecords(records, 'interaction'),
    listRecords(records, 'appointment'),
    today,
    getTimeZoneKey(),
  ];
  return memoizeTeam(nodes, dependencies, () => computeTeam(records, nodes, today));
}

/**
 * Returns `team` without the descendants of collapsed partners.
 *
 * @param {TeamMember[]} team The result of `listTeam`.
 * @param {Set<string>} collapsedIds
 */
export function listVisibleMembers(team, collapsedIds) {
  const visibleMembers = [];
  let index = 0;
  while (index < team.length) {
    const member = team[index];
    visibleMembers.push(member);
    index += 1 + (collapsedIds.has(member.contact.id) ? member.descendantCount : 0);
  }
  return visibleMembers;
}

export function listMembersNeedingSupport(team) {
  return team.filter((member) => member.supportReasons.length > 0);
}

/** Returns the Dashboard's partner rows: `team` ordered by own points, highest first. */
export function rankMembersByPoints(team) {
  return team
    .map((member) => ({ member, points: toFixedPoint(member.points) }))
    .sort((left, right) => compareValues(right.points, left.points))
    .map(({ member }) => member);
}

/** Returns the contacts of any type whom `sponsorId` sponsors, in alphabetical order. */
export function listSponsoredContacts(records, sponsorId) {
  return sortByName(listRecords(records, 'contact').filter((contact) => contact.sponsorId === sponsorId));
}
