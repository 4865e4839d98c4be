import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, ListSkeleton, ScreenScrollView } from '../../components';
import { useServices } from '../../hooks/useServices';
import StepScreen from './StepScreen';

/** What the user sees until the address book can be read. `addressBook` comes from useAddressBook. */
export default function AddressBookAccessStep({ flow, addressBook, fileAction }) {
  const { status, reload, requestAccess } = addressBook;
  const { t } = useTranslation('importExport');
  const { linking } = useServices();

  return (
    <StepScreen flow={flow} step="select">
      <ScreenScrollView>
        {status === 'loading' && <ListSkeleton />}
        {status === 'failed' && <ErrorState message={t('addressBook.failed')} onRetry={reload} />}
        {status === 'requestable' && (
          <EmptyState
            icon="people-outline"
            title={t('addressBook.request.title')}
            message={t('addressBook.request.message')}
            action={{ label: t('continue'), onPress: requestAccess }}
            secondaryAction={fileAction}
          />
        )}
        {status === 'blocked' && (
          <EmptyState
            icon="lock-closed-outline"
            title={t('addressBook.blocked.title')}
            message={t('addressBook.blocked.message')}
            action={{ label: t('addressBook.blocked.action'), onPress: () => linking.openSettings() }}
            secondaryAction={fileAction}
          />
        )}
      </ScreenScrollView>
    </StepScreen>
  );
}
