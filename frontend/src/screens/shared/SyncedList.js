import { StyleSheet } from 'react-native';

import { ListSkeleton, ScreenList } from '../../components';
import { spacing } from '../../constants/theme';
import { useSyncActions } from '../../hooks/useSyncActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import SyncBanner from './SyncBanner';

/**
 * A ScreenList of synced records, with the sync banner and pull to refresh. Until the first sync completes,
 * an empty list shows `skeleton` in place of `emptyState`. Other props go to ScreenList.
 */
export default function SyncedList({ header, emptyState, skeleton = <ListSkeleton />, ...listProps }) {
  const { syncNow } = useSyncActions();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);

  return (
    <ScreenList
      onRefresh={syncNow}
      ListHeaderComponent={
        <>
          <SyncBanner style={styles.banner} />
          {header}
        </>
      }
      ListEmptyComponent={hasCompletedFirstSync ? emptyState : skeleton}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.cardGap },
});
