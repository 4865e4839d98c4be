import { ScreenScrollView } from '../../components';
import { useSyncActions } from '../../hooks/useSyncActions';
import SyncBanner from './SyncBanner';

/** A ScreenScrollView of synced records, with the sync banner and pull to refresh. */
export default function SyncedScrollView({ children, ...scrollViewProps }) {
  const { syncNow } = useSyncActions();

  return (
    <ScreenScrollView onRefresh={syncNow} {...scrollViewProps}>
      <SyncBanner />
      {children}
    </ScreenScrollView>
  );
}
