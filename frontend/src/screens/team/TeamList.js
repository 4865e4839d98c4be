import { useState } from 'react';

import { GroupedRow } from '../../components';
import { listMembersNeedingSupport, listTeam, listVisibleMembers, searchMembers } from '../../domain/team';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SyncedList from '../shared/SyncedList';
import CollapseAllButton from './CollapseAllButton';
import MemberRow from './MemberRow';
import RowSeparator from './RowSeparator';
import TeamEmptyState from './TeamEmptyState';
import TeamFilter from './TeamFilter';
import TeamSkeleton from './TeamSkeleton';
import TeamSummary from './TeamSummary';
import TreeGuides from './TreeGuides';
import { buildFlatRows, buildTreeRows, getTextOffset } from './treeLayout';
import TreeToggle from './TreeToggle';
import { useCollapsedIds } from './useCollapsedIds';

/**
 * The team in `month` as a collapsible tree. A `query` or the "Needs support" filter makes it a flat list,
 * which includes the descendants of collapsed partners. `ref` goes to the list.
 */
export default function TeamList({ month, query, ref }) {
  const records = useRecords();
  const today = useToday();
  const team = listTeam(records, today, month);
  const { collapsedIds, toggleMember, collapseAll, expandAll } = useCollapsedIds(team);
  const [isSupportOnly, setIsSupportOnly] = useState(false);

  const hasPartners = team.length > 0;
  const isSearching = query.trim() !== '';
  const isTree = !isSearching && !isSupportOnly;
  const membersNeedingSupport = listMembersNeedingSupport(team);
  const rows = isTree
    ? buildTreeRows(listVisibleMembers(team, collapsedIds))
    : buildFlatRows(searchMembers(isSupportOnly ? membersNeedingSupport : team, query));

  function renderRow({ item: row }) {
    const { member, indentLevel } = row;
    const isCollapsible = isTree && member.childCount > 0;
    const isCollapsed = isCollapsible && collapsedIds.has(member.contact.id);
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast} dividerInset={getTextOffset(indentLevel)}>
        <TreeGuides row={row} />
        <MemberRow
          member={member}
          month={month}
          indentLevel={indentLevel}
          isCollapsed={isCollapsed}
          shouldShowReasons={isSupportOnly}
        />
        {isCollapsible && (
          <TreeToggle row={row} isCollapsed={isCollapsed} onPress={() => toggleMember(member.contact.id)} />
        )}
      </GroupedRow>
    );
  }

  const header = (
    <>
      {!isSearching && <TeamSummary team={team} month={month} />}
      <TeamFilter
        isSupportOnly={isSupportOnly}
        supportCount={membersNeedingSupport.length}
        onChange={setIsSupportOnly}
      >
        {isTree && <CollapseAllButton rows={rows} onCollapse={collapseAll} onExpand={expandAll} />}
      </TeamFilter>
    </>
  );
  return (
    <SyncedList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.member.contact.id}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      keyboardDismissMode="on-drag"
      header={hasPartners && header}
      skeleton={<TeamSkeleton />}
      emptyState={<TeamEmptyState isSearching={isSearching} isSupportOnly={hasPartners && isSupportOnly} />}
    />
  );
}
