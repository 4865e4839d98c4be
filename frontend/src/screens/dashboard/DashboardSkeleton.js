import { StyleSheet, View } from 'react-native';

import { Card, ListSkeleton, Skeleton, SkeletonBlock, TileRow } from '../../components';
import { spacing } from '../../constants/theme';

const TILE_COUNT = 3;
const BAR_HEIGHTS = [84, 104, 132, 92, 124, 72];

/** The loading state of the Dashboard's tiles, chart and rows. */
export default function DashboardSkeleton() {
  return (
    <>
      <Skeleton style={styles.figures}>
        <TileRow>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <Card key={index} style={styles.tile}>
              <SkeletonBlock width="80%" height={14} />
              <SkeletonBlock width="55%" height={10} />
            </Card>
          ))}
        </TileRow>
        <Card style={styles.chart}>
          <SkeletonBlock width="50%" height={16} />
          <View style={styles.bars}>
            {BAR_HEIGHTS.map((height) => (
              <SkeletonBlock key={height} width="12%" height={height} borderRadius={spacing.sm} />
            ))}
          </View>
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.cardGap },
  tile: { flex: 1, alignItems: 'center', gap: 6 },
  chart: { gap: spacing.xxl },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
