import { groupBy } from '../utils/collections';
import { getRecord } from './records';

/**
 * @typedef {object} SponsorNode
 * @property {object} contact
 * @property {number} depth 0 for a root.
 * @property {number | null} parentIndex The index of the sponsor's node, or null for a root.
 * @property {number} childCount
 * @property {number} descendantCount The node's descendants are the next `descendantCount` nodes.
 */

/** Follows sponsors upward from `partner`. In a cycle, the first partner reached twice becomes the root. */
function findRoot(partner, partnersById) {
  const visited = new Set();
  let current = partner;
  while (partnersById.has(current.sponsorId) && !visited.has(current)) {
    visited.add(current);
    current = partnersById.get(current.sponsorId);
  }
  return current;
}

function countDescendants(nodes) {
  for (const { parentIndex, descendantCount } of [...nodes].reverse()) {
    if (parentIndex !== null) {
      nodes[parentIndex].descendantCount += descendantCount + 1;
    }
  }
}

/**
 * Flattens the sponsor tree depth-first, with siblings in the order of `partners`. Every partner appears
 * once: one whose sponsor is not in `partners` is a root, and so is one member of each cycle. The traversal
 * uses an explicit stack, so depth has no limit.
 *
 * @returns {SponsorNode[]}
 */
export function flattenSponsorTree(partners) {
  const partnersById = new Map(partners.map((partner) => [partner.id, partner]));
  const partnersBySponsorId = groupBy(partners, (partner) => partner.sponsorId);
  const nodes = [];
  const visited = new Set();

  function appendSubtree(root) {
    const stack = [{ contact: root, depth: 0, parentIndex: null }];
    while (stack.length > 0) {
      const { contact, depth, parentIndex } = stack.pop();
      const children = (partnersBySponsorId.get(contact.id) ?? []).filter((child) => child !== root);
      for (const child of children.reverse()) {
        stack.push({ contact: child, depth: depth + 1, parentIndex: nodes.length });
      }
      nodes.push({ contact, depth, parentIndex, childCount: children.length, descendantCount: 0 });
      visited.add(contact);
    }
  }

  const roots = partners.filter((partner) => !partnersById.has(partner.sponsorId));
  for (const partner of [...roots, ...partners]) {
    if (!visited.has(partner)) {
      appendSubtree(findRoot(partner, partnersById));
    }
  }
  countDescendants(nodes);
  return nodes;
}

/**
 * Checks a sponsor chosen in the contact form.
 *
 * @returns {'self' | 'notPartner' | 'cycle' | null} Null when `sponsorId` is allowed or absent.
 */
export function findSponsorError(records, contactId, sponsorId) {
  if (!sponsorId) {
    return null;
  }
  if (sponsorId === contactId) {
    return 'self';
  }
  const sponsor = getRecord(records, 'contact', sponsorId);
  if (sponsor?.type !== 'partner') {
    return 'notPartner';
  }

  const ancestorIds = new Set();
  let ancestor = sponsor;
  while (ancestor && !ancestorIds.has(ancestor.id)) {
    ancestorIds.add(ancestor.id);
    ancestor = getRecord(records, 'contact', ancestor.sponsorId);
  }
  return ancestorIds.has(contactId) ? 'cycle' : null;
}
