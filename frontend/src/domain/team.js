import { weakMapMemoize } from 'reselect';

import { compareValues } from '../utils/collections';
import { addMonths, getMonth, getTimeZoneKey, listMonthsEndingAt, toLocalDate } from '../utils/dates';
import { fromFixedPoint, subtractDecimals, sumDecimals, toFixedPoint } from '../utils/decimal';
import { createMemoCache } from '../utils/memoCache';
import { createSearchMatcher, normalizeSearchText } from '../utils/searchText';
import { TOP_ENTRY_COUNT } from './dashboard';
import { countDaysSinceContact, getLastContactAt, PARTNER_CHECK_IN_DAYS } from './lastContact';
import { sortByName } from './ordering';
import { findPartnerPoints } from './partnerPoints';
import { listRecords } from './records';
import { flattenSponsorTree } from './sponsorTree';

/**
 * @typedef {object} TeamMember
 * @property {object} contact
 * @property {number} depth 0 for a partner with no sponsor in the team.
 * @property {object | null} sponsor Null when `depth` is 0.
 * @property {number} childCount
 * @property {number} descendantCount
 * @property {string} points The month's own points; '0' when none are recorded.
 * @property {string} groupPoints The month's points of the partner and everyone below.
 * @property {string | null} previousPoints The previous month's own points; null when none are recorded.
 * @property {string | null} pointsChange `points` minus `previousPoints`; null unless both are recorded.
 * @property {number | null} daysSinceContact Null when the partner was never contacted.
 * @property {boolean} isCheckInDue Never contacted, or not for 14 days.
 * @property {('noContact' | 'noPoints' | 'pointsDown')[]} supportReasons Empty unless the partner needs support.
 *   'noPoints' and 'pointsDown' describe the month before today's, because the current month is incomplete.
 */

const listPartners = weakMapMemoize((contacts) =>
  sortByName(contacts.filter((contact) => contact.type === 'partner')),
);

const getSponsorNodes = weakMapMemoize((contacts) => flattenSponsorTree(listPartners(contacts)));

/** Returns a fixed-point value, which is 0 when `month` has no record. */
function readPoints(records, contact, month) {
  return toFixedPoint(findPartnerPoints(records, contact.id, month) ?? '0');
}

function getCheckInStatus(records, contact, today) {
  const daysSinceContact = countDaysSinceContact(getLastContactAt(records, contact.id), today);
  const isCheckInDue = daysSinceContact === null || daysSinceContact >= PARTNER_CHECK_IN_DAYS;
  return { daysSinceContact, isCheckInDue };
}

function comparePoints(records, contact, { month, previousMonth }) {
  const points = findPartnerPoints(records, contact.id, month);
  const previousPoints = findPartnerPoints(records, contact.id, previousMonth);
  const isComparable = points !== null && previousPoints !== null;
  return { previousPoints, pointsChange: isComparable ? subtractDecimals(points, previousPoints) : null };
}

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
  const earlierPoints = readPoints(records, contact, monthBeforeLast);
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

function computeTeam(records, nodes, { today, month }) {
  const [monthBeforeLast, lastMonth] = listMonthsEndingAt(getMonth(today), 3);
  const previousMonth = addMonths(month, -1);
  const ownPoints = nodes.map(({ contact }) => readPoints(records, contact, month));
  const groupPoints = sumSubtrees(nodes, ownPoints);

  return nodes.map(({ contact, depth, parentIndex, childCount, descendantCount }, index) => {
    const { daysSinceContact, isCheckInDue } = getCheckInStatus(records, contact, today);
    const contactReason = isCheckInDue ? 'noContact' : null;
    const pointsReason = findPointsReason(records, contact, { lastMonth, monthBeforeLast });
    return {
      contact,
      depth,
      sponsor: parentIndex === null ? null : nodes[parentIndex].contact,
      childCount,
      descendantCount,
      points: fromFixedPoint(ownPoints[index]),
      groupPoints: fromFixedPoint(groupPoints[index]),
      ...comparePoints(records, contact, { month, previousMonth }),
      daysSinceContact,
      isCheckInDue,
      supportReasons: [contactReason, pointsReason].filter(Boolean),
    };
  });
}

const memoizeTeam = createMemoCache();

/** @returns {TeamMember[]} Every partner, depth-first, with siblings in alphabetical order. */
export function listTeam(records, today, month = getMonth(today)) {
  const nodes = getSponsorNodes(listRecords(records, 'contact'));
  const dependencies = [
    listRecords(records, 'partnerPoints'),
    listRecords(records, 'interaction'),
    listRecords(records, 'appointment'),
    today,
    month,
    getTimeZoneKey(),
  ];
  return memoizeTeam(nodes, dependencies, () => computeTeam(records, nodes, { today, month }));
}

export function countPartners(records) {
  return listPartners(listRecords(records, 'contact')).length;
}

/** Returns the sum of every partner's own points. `team` is the result of `listTeam`. */
export const sumTeamPoints = weakMapMemoize((team) =>
  sumDecimals(team.filter((member) => member.depth === 0).map((member) => member.groupPoints)),
);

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

const getSearchText = weakMapMemoize((contact) =>
  normalizeSearchText(`${contact.name} ${contact.rank ?? ''}`),
);

/** Returns the members whose name or rank matches `query`, ignoring case and accents. */
export function searchMembers(members, query) {
  const isMatch = createSearchMatcher(query);
  return members.filter((member) => isMatch(getSearchText(member.contact)));
}

/**
 * Returns the five partners with the most own points in `month`. Ties are in alphabetical order.
 *
 * @returns {Pick<TeamMember, 'contact' | 'points' | 'daysSinceContact' | 'isCheckInDue'>[]}
 */
export function listTopPartners(records, month, today) {
  return listPartners(listRecords(records, 'contact'))
    .map((contact) => ({ contact, points: readPoints(records, contact, month) }))
    .sort((left, right) => compareValues(right.points, left.points))
    .slice(0, TOP_ENTRY_COUNT)
    .map(({ contact, points }) => ({
      contact,
      points: fromFixedPoint(points),
      ...getCheckInStatus(records, contact, today),
    }));
}

/** Returns the contacts of any type whom `sponsorId` sponsors, in alphabetical order. */
export function listSponsoredContacts(records, sponsorId) {
  return sortByName(listRecords(records, 'contact').filter((contact) => contact.sponsorId === sponsorId));
}
