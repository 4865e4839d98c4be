import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../components';
import { useSession } from '../../hooks/useSession';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import AuthLayout from './AuthLayout';
import { useCodeRequest } from './useCodeRequest';

/** Signs in again after the session expired. The email is fixed, because the queue belongs to its user. */
export default function SessionRenewalScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const email = useSession((session) => session.user?.email);
  const codeRequest = useCodeRequest(() => {
    // The user can go back while the request is pending.
    if (navigation.isFocused()) {
      navigation.replace('SessionRenewalCode', { email });
    }
  });
  const sendCode = () => codeRequest.send(email);

  return (
    <AuthLayout
      icon="key-outline"
      title={t('renewal.title')}
      message={t('renewal.message')}
      onBack={navigation.goBack}
    >
      <AppText color="textSecondary" align="center">
        {t('renewal.codeDestination', { email })}
      </AppText>
      <RequestErrorBanner error={codeRequest.error} onRetry={sendCode} />
      <Button label={t('sendCode')} isLoading={codeRequest.isPending} onPress={sendCode} />
      <Button variant="text" label={t('notNow')} onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
