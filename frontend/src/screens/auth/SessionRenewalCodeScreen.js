import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../hooks/useSnackbar';
import CodeScreen from './CodeScreen';

/** A CodeScreen that returns to the screen on which the user was working. */
export default function SessionRenewalCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const showSnackbar = useSnackbar();

  function handleVerified() {
    showSnackbar({ message: t('renewal.done') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <CodeScreen navigation={navigation} route={route} onVerified={handleVerified} />;
}
