import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components';
import NotificationBanner from '../shared/NotificationBanner';
import SyncedScrollView from '../shared/SyncedScrollView';
import AccountGroup from './AccountGroup';
import BusinessGroup from './BusinessGroup';
import DeviceGroup from './DeviceGroup';
import FollowUpGroup from './FollowUpGroup';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <SyncedScrollView>
        <NotificationBanner />
        <BusinessGroup />
        <FollowUpGroup />
        <DeviceGroup />
        <AccountGroup />
      </SyncedScrollView>
    </Screen>
  );
}
