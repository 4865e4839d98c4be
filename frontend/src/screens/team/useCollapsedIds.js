import { useState } from 'react';

/** The ids of the partners of `team` whose descendants are hidden. The tree starts fully expanded. */
export function useCollapsedIds(team) {
  const [collapsedIds, setCollapsedIds] = useState(() => new Set());

  function toggleMember(contactId) {
    const nextIds = new Set(collapsedIds);
    if (collapsedIds.has(contactId)) {
      nextIds.delete(contactId);
    } else {
      nextIds.add(contactId);
    }
    setCollapsedIds(nextIds);
  }

  function collapseAll() {
    const sponsors = team.filter((member) => member.childCount > 0);
    setCollapsedIds(new Set(sponsors.map((member) => member.contact.id)));
  }

  return { collapsedIds, toggleMember, collapseAll, expandAll: () => setCollapsedIds(new Set()) };
}
