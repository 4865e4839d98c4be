import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { joinDetails } from '../../utils/text';
import { useSyncSummary } from '../sync/useSyncSummary';

/** Shows why this phone is not up to date, with the count of pending changes. */
export default function SyncBanner({ style }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { state, icon, tone, title, detail } = useSyncSummary();
  const isExpired = state === 'expired';

  if (state === 'upToDate') {
    return null;
  }
  return (
    <Banner
      icon={icon}
      tone={tone}
      text={joinDetails([title, detail])}
      actionLabel={isExpired && t('signIn')}
      onPress={() => navigation.navigate(isExpired ? 'SessionRenewal' : 'SyncStatus')}
      style={style}
    />
  );
}
