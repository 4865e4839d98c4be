import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { TIME_COLUMN_WIDTH } from './AgendaRow';

const TITLE_WIDTHS = ['70%', '85%', '60%', '75%'];

/** The loading state of the AgendaRows of a day. */
export default function AgendaSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <View style={styles.time}>
            <SkeletonBlock width="75%" />
          </View>
          <Card style={styles.card}>
            <SkeletonBlock width={40} height={40} borderRadius={radii.iconTile} />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} height={14} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { width: TIME_COLUMN_WIDTH },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
