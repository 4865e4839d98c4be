import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../sync/useSyncSummary';
import PreferenceRow from './PreferenceRow';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

export default function DeviceGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { icon, tone, title } = useSyncSummary();

  return (
    <SettingsGroup label={t('groups.device')}>
      <PreferenceRow name="language" values={['system', 'en', 'es']} icon="language-outline" tone="blue" />
      <PreferenceRow
        name="appearance"
        values={['system', 'light', 'dark']}
        icon="moon-outline"
        tone="violet"
      />
      <SettingsRow
        icon={icon}
        tone={tone}
        title={t('sync:title')}
        subtitle={title}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </SettingsGroup>
  );
}
