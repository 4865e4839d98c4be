import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import Card from './Card';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const TITLE_WIDTHS = ['55%', '70%', '45%'];

/**
 * The loading state of a list.
 * @param {'rows'|'cards'} [props.variant] One RowGroup, or a Card per row.
 * @param {'avatar'|'tile'} [props.leading] The shape at the start of each row.
 */
export default function ListSkeleton({ rowCount = 6, variant = 'rows', leading = 'avatar', style }) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock
        width={sizes.avatar}
        height={sizes.avatar}
        borderRadius={leading === 'avatar' ? radii.pill : radii.iconTile}
      />
      <View style={styles.lines}>
        <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <SkeletonBlock width="85%" height={10} />
      </View>
    </View>
  ));

  return (
    <Skeleton style={[styles.list, style]}>
      {variant === 'rows' ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        rows.map((row) => (
          <Card key={row.key} isPadded={false}>
            {row}
          </Card>
        ))
      )}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
