import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/**
 * A Button that waits for the first sync. Before it, an import would miss duplicates and an export would be
 * incomplete. Props go to Button.
 */
export default function FirstSyncButton({ isDisabled, ...buttonProps }) {
  const { t } = useTranslation('importExport');
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);

  return (
    <>
      {!hasCompletedFirstSync && <Banner icon="cloud-download-outline" text={t('firstSyncPending')} />}
      <Button {...buttonProps} isDisabled={isDisabled || !hasCompletedFirstSync} />
    </>
  );
}
