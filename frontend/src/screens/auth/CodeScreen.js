import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeInput } from '../../components';
import { useSessionActions } from '../../hooks/useSessionActions';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import { getRequestErrorText } from '../shared/requestErrorText';
import { useRequest } from '../shared/useRequest';
import AuthLayout from './AuthLayout';
import ResendCodeButton from './ResendCodeButton';

const CODE_LENGTH = 6;

/** Route params: `email`, to which a code was just sent. */
export default function CodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { verifyCode } = useSessionActions();
  const [code, setCode] = useState('');
  const { email } = route.params;

  const { send, isPending, error, clearError } = useRequest((digits) => verifyCode({ email, code: digits }));
  const submitCode = () => send(code);
  const isCodeExpired = error?.code === 'expired_code';
  const isCodeRefused = isCodeExpired || error?.code === 'invalid_code';

  function changeCode(digits) {
    setCode(digits);
    clearError();
  }

  return (
    <AuthLayout
      headerSize="compact"
      icon="mail-unread-outline"
      title={t('code.title')}
      message={t('code.message', { email })}
      onBack={navigation.goBack}
    >
      <CodeInput
        autoFocus
        label={t('code.label')}
        length={CODE_LENGTH}
        value={code}
        hint={t('code.hint')}
        error={isCodeRefused && getRequestErrorText(error, t)}
        onChange={changeCode}
        onComplete={send}
      />
      {!isCodeRefused && <RequestErrorBanner error={error} onRetry={submitCode} />}
      <Button
        label={t('code.verify')}
        isLoading={isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={submitCode}
      />
      <ResendCodeButton email={email} isCodeExpired={isCodeExpired} onSent={() => changeCode('')} />
    </AuthLayout>
  );
}
