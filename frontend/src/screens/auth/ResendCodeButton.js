import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button } from '../../components';
import { spacing } from '../../constants/theme';
import { useSnackbar } from '../../hooks/useSnackbar';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import { useCodeRequest } from './useCodeRequest';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

/** Offers a new code after a countdown, or at once when `isCodeExpired`. */
export default function ResendCodeButton({ email, isCodeExpired, onSent }) {
  const { t } = useTranslation('auth');
  const showSnackbar = useSnackbar();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useCodeRequest(() => {
    restartCountdown();
    showSnackbar({ message: t('code.resent') });
    onSent();
  });
  const resendCode = () => codeRequest.send(email);

  if (remainingSeconds > 0 && !isCodeExpired) {
    return (
      <AppText variant="label" color="textSecondary" align="center" style={styles.countdown}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <>
      <RequestErrorBanner error={codeRequest.error} onRetry={resendCode} />
      <Button
        variant="text"
        icon="refresh"
        label={t('code.resend')}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg, fontVariant: ['tabular-nums'] },
});
