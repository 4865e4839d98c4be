import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMembers } from '../../domain/members';
import { useBusiness } from '../../hooks/useBusiness';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

export default function BusinessGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const business = useBusiness();
  const { activeMembers, invitedMembers } = useRecords(getMembers);

  return (
    <SettingsGroup label={t('groups.business')}>
      <SettingsRow
        icon="storefront-outline"
        tone="teal"
        title={t('business.title')}
        subtitle={joinDetails([business.name, business.currency])}
        onPress={() => navigation.navigate('BusinessForm', { id: business.id })}
      />
      <SettingsRow
        icon="people-outline"
        tone="violet"
        title={t('members.title')}
        subtitle={joinDetails([
          activeMembers.length > 0 && t('more:memberCount', { count: activeMembers.length }),
          invitedMembers.length > 0 && t('members.invitationCount', { count: invitedMembers.length }),
        ])}
        onPress={() => navigation.navigate('Members')}
      />
    </SettingsGroup>
  );
}
