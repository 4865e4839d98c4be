import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenFooter, ScreenHeader, ScreenList } from '../../components';
import { useBusiness } from '../../hooks/useBusiness';
import { useQueuedChanges } from '../../hooks/useQueuedChanges';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';
import ChangeListItem from '../sync/ChangeListItem';

/** Lists the changes that can no longer be sent. Signing out then erases them with the local copy. */
export default function RemovedMemberScreen() {
  const { t } = useTranslation('auth');
  const business = useBusiness();
  const changes = useQueuedChanges();
  const { signOut } = useSessionActions();
  const { send, isPending } = useRequestWithSnackbar(signOut);

  return (
    <Screen>
      <ScreenHeader title={business.name} />
      <ScreenList
        data={changes}
        keyExtractor={(change) => change.id}
        renderItem={({ item, index }) => (
          <ChangeListItem
            change={item}
            groupLabel={t('removed.unsentChanges')}
            groupSize={changes.length}
            index={index}
          />
        )}
        ListHeaderComponent={
          <EmptyState
            icon="lock-closed-outline"
            title={t('removed.title')}
            message={t(changes.length > 0 ? 'removed.messageWithChanges' : 'removed.message')}
          />
        }
      />
      <ScreenFooter>
        <Button label={t('removed.clear')} isLoading={isPending} onPress={() => send()} />
      </ScreenFooter>
    </Screen>
  );
}
