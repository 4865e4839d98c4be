import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, ListSkeleton, Screen, ScreenFooter, ScreenHeader } from '../../components';
import { getMembers } from '../../domain/members';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import SyncedScrollView from '../shared/SyncedScrollView';
import MemberRow from './MemberRow';
import SettingsGroup from './SettingsGroup';

const renderMember = (member) => <MemberRow key={member.id} member={member} />;

export default function MembersScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const isOwner = useSession((session) => session.role === 'owner');
  const { activeMembers, invitedMembers } = useRecords(getMembers);

  return (
    <Screen>
      <ScreenHeader title={t('members.title')} onBack={navigation.goBack}>
        <AppText color="onPrimary" align="center">
          {t('members.description')}
        </AppText>
      </ScreenHeader>
      <SyncedScrollView>
        {activeMembers.length > 0 ? (
          <SettingsGroup label={t('members.active')}>{activeMembers.map(renderMember)}</SettingsGroup>
        ) : (
          <ListSkeleton rowCount={2} />
        )}
        {invitedMembers.length > 0 && (
          <SettingsGroup label={t('members.invited')}>{invitedMembers.map(renderMember)}</SettingsGroup>
        )}
        {!isOwner && <Banner tone="blue" icon="information-circle-outline" text={t('members.ownerOnly')} />}
      </SyncedScrollView>
      {isOwner && (
        <ScreenFooter>
          <Button
            icon="person-add-outline"
            label={t('invite.title')}
            onPress={() => navigation.navigate('InviteForm')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
