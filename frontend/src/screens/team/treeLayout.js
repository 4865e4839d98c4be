import { spacing } from '../../constants/theme';

export const AVATAR_SIZE = 36;
export const ROW_PADDING = spacing.md;
export const AVATAR_GAP = spacing.cardGap;
const INDENT_WIDTH = 26;
// Deeper rows keep this indent and state their level and sponsor as text, so that they stay readable.
const MAX_INDENT_LEVEL = 3;

/**
 * @typedef {object} TeamRow
 * @property {import('../../domain/team').TeamMember} member
 * @property {number} indentLevel
 * @property {number[]} guideLevels The indent levels whose vertical guide continues into the next row.
 * @property {boolean} isFirst Whether the row starts a card.
 * @property {boolean} isLast Whether the row ends a card.
 */

/** Returns the distance from the start of a row to its avatar. */
export function getAvatarOffset(indentLevel) {
  return ROW_PADDING + indentLevel * INDENT_WIDTH;
}

export function getAvatarCenterOffset(indentLevel) {
  return getAvatarOffset(indentLevel) + AVATAR_SIZE / 2;
}

export function getTextOffset(indentLevel) {
  return getAvatarOffset(indentLevel) + AVATAR_SIZE + AVATAR_GAP;
}

/** @returns {TeamRow[]} The depth-first `members` as a tree, with one card for each top-level partner. */
export function buildTreeRows(members) {
  const rows = [];
  let guideLevels = [];
  // A row's guides depend on the rows after it, so the pass runs backward.
  for (const member of [...members].reverse()) {
    const indentLevel = Math.min(member.depth, MAX_INDENT_LEVEL);
    const isFirst = indentLevel === 0;
    rows.push({ member, indentLevel, guideLevels, isFirst, isLast: guideLevels.length === 0 });

    const parentLevel = indentLevel - 1;
    guideLevels = isFirst ? [] : [...guideLevels.filter((level) => level < parentLevel), parentLevel];
  }
  return rows.reverse();
}

/** @returns {TeamRow[]} `members` in one card, without indents. */
export function buildFlatRows(members) {
  return members.map((member, index) => ({
    member,
    indentLevel: 0,
    guideLevels: [],
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
}
