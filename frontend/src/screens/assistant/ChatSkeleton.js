import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components';
import { radii, spacing } from '../../constants/theme';

const BUBBLE_HEIGHT = 40;
const CARD_HEIGHT = 132;

export default function ChatSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <View style={styles.ownMessage}>
        <SkeletonBlock width="62%" height={BUBBLE_HEIGHT} />
      </View>
      <SkeletonBlock width="54%" height={BUBBLE_HEIGHT} />
      <SkeletonBlock width="88%" height={CARD_HEIGHT} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.cardGap,
    padding: spacing.gutter,
    overflow: 'hidden',
  },
  ownMessage: { alignItems: 'flex-end' },
});
