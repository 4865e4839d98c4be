import { StyleSheet, View } from 'react-native';

import { Card, ListSkeleton, Skeleton, SkeletonBlock } from '../../components';
import { radii, sizes, spacing } from '../../constants/theme';

/** The loading state of TeamSummary and the partner rows. */
export default function TeamSkeleton() {
  return (
    <>
      <Skeleton>
        <Card style={styles.summary}>
          <View style={styles.figures}>
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="75%" height={10} />
          </View>
          <SkeletonBlock width="40%" height={sizes.touchTarget} borderRadius={radii.button} />
        </Card>
      </Skeleton>
      <ListSkeleton style={styles.rows} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  figures: { flex: 1, gap: spacing.sm },
  rows: { marginTop: spacing.cardGap },
});
