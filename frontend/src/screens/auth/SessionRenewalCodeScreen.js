import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import CodeScreen from './CodeScreen';

/** A CodeScreen that returns to the screen on which the user was working once the session is valid. */
export default function SessionRenewalCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const showSnackbar = useSnackbar();
  const isExpired = useSession((session) => session.isExpired);

  useEffect(() => {
    if (!isExpired && navigation.isFocused()) {
      navigation.goBack();
      showSnackbar({ message: t('renewal.done') });
    }
  }, [isExpired, navigation, showSnackbar, t]);

  return <CodeScreen navigation={navigation} route={route} />;
}
