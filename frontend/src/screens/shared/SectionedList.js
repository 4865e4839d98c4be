import { StyleSheet } from 'react-native';

import { GroupedRow, GroupLabel } from '../../components';
import { spacing } from '../../constants/theme';
import SyncedList from './SyncedList';

function flattenSections(sections, getItemKey) {
  return sections.flatMap(({ label, items }) => [
    { type: 'label', key: label, label },
    ...items.map((item, index) => ({
      type: 'item',
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/**
 * A SyncedList that shows each section as one card under its label. Other props go to SyncedList.
 * @param {{label: string, items: object[]}[]} props.sections Labels must be unique.
 * @param {(item: object) => string} props.getItemKey
 * @param {(item: object) => ReactNode} props.renderItem
 */
export default function SectionedList({ sections, getItemKey, renderItem, ...listProps }) {
  function renderRow({ item: row }) {
    if (row.type === 'label') {
      return <GroupLabel label={row.label} style={styles.label} />;
    }
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item)}
      </GroupedRow>
    );
  }

  return (
    <SyncedList
      {...listProps}
      data={flattenSections(sections, getItemKey)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
