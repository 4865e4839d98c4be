import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { useDelayedFlag } from './useDelayedFlag';

// A save that syncs within this time stays `upToDate`, so that no banner shifts the list under it.
const SLOW_PUSH_DELAY_MS = 2500;

const APPEARANCE_BY_STATE = {
  expired: { icon: 'key-outline', tone: 'amber' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  retrying: { icon: 'warning-outline', tone: 'amber' },
  firstSync: { icon: 'cloud-download-outline', tone: 'blue' },
  unreadable: { icon: 'alert-circle-outline', tone: 'red' },
  pushing: { icon: 'cloud-upload-outline', tone: 'blue' },
  upToDate: { icon: 'cloud-done-outline', tone: 'teal' },
};

// The omitted fields change on every cycle.
const selectStatus = ({ records, isSyncing, lastSyncAt, ...status }) => status;

/** Returns the most urgent state that applies. */
function getSyncState(status, { isExpired, isPushing }) {
  if (isExpired) {
    return 'expired';
  }
  if (status.failedChangeCount > 0) {
    return 'failed';
  }
  if (status.isOffline) {
    return 'offline';
  }
  if (status.hasSyncError) {
    return 'retrying';
  }
  if (!status.hasCompletedFirstSync) {
    return 'firstSync';
  }
  if (status.hasUnreadableChanges) {
    return 'unreadable';
  }
  return isPushing ? 'pushing' : 'upToDate';
}

/**
 * Returns `{state, icon, tone, title, detail}`. `state` is a key of APPEARANCE_BY_STATE. `detail` has the
 * progress of the first sync and the count of pending changes, where they apply.
 * @param {boolean} [options.isImmediate] Reports `pushing` without SLOW_PUSH_DELAY_MS.
 */
export function useSyncSummary({ isImmediate = false } = {}) {
  const { t } = useTranslation('sync');
  const isExpired = useSession((session) => session.isExpired);
  const status = useSyncStatus(selectStatus);
  const { failedChangeCount, firstSyncRecordCount, hasCompletedFirstSync } = status;
  const pendingCount = status.pendingChangeCount + status.unsentPhotoCount;
  const isPushSlow = useDelayedFlag(pendingCount > 0, SLOW_PUSH_DELAY_MS);
  const isPushing = isImmediate ? pendingCount > 0 : isPushSlow;
  const state = getSyncState(status, { isExpired, isPushing });

  return {
    state,
    ...APPEARANCE_BY_STATE[state],
    title: t(`states.${state}.title`, { count: failedChangeCount }),
    detail: joinDetails([
      !hasCompletedFirstSync &&
        firstSyncRecordCount > 0 &&
        preventLineBreaks(t('downloadedCount', { count: firstSyncRecordCount })),
      state !== 'upToDate' &&
        pendingCount > 0 &&
        preventLineBreaks(t('pendingCount', { count: pendingCount })),
    ]),
  };
}
