import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';
import SignOutRow from './SignOutRow';
import { useSessionExit } from './useSessionExit';

export default function AccountGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isOwner = useSession((session) => session.role === 'owner');
  const leaveRequest = useSessionExit('leaveBusiness');
  const deleteRequest = useSessionExit('deleteAccount');

  return (
    <SettingsGroup label={t('groups.account')}>
      <SignOutRow />
      {!isOwner && (
        <SettingsRow
          icon="person-remove-outline"
          tone="amber"
          title={t('leaveBusiness.label')}
          subtitle={t('leaveBusiness.hint')}
          isLoading={leaveRequest.isPending}
          onPress={leaveRequest.send}
        />
      )}
      <SettingsRow
        icon="trash-outline"
        tone="red"
        title={t('deleteAccount.label')}
        titleColor="error"
        subtitle={t(isOwner ? 'deleteBusiness.hint' : 'deleteAccount.hint')}
        isLoading={deleteRequest.isPending}
        onPress={isOwner ? () => navigation.navigate('DeleteBusiness') : deleteRequest.send}
      />
    </SettingsGroup>
  );
}
