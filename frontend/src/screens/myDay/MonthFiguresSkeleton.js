import { StyleSheet, View } from 'react-native';

import { HeaderTileRow, Skeleton, SkeletonBlock } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** The loading state of MonthFigures. */
export default function MonthFiguresSkeleton() {
  const styles = useThemedStyles(createStyles);

  const tile = (
    <View style={styles.tile}>
      <SkeletonBlock color="headerTrack" width="45%" />
      <SkeletonBlock color="headerTrack" width="75%" height={18} />
      <SkeletonBlock color="headerTrack" width="55%" />
    </View>
  );
  return (
    <Skeleton>
      <HeaderTileRow>
        {tile}
        {tile}
      </HeaderTileRow>
    </Skeleton>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.tile,
      backgroundColor: colors.headerTile,
    },
  });
