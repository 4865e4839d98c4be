import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen, ScreenHeader, ScreenScrollView } from '../../components';

/** The error boundary's fallback. Retry reloads the session from storage. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ScreenHeader title="HolaDía" />
      <ScreenScrollView>
        <ErrorState message={t('crashMessage')} onRetry={resetErrorBoundary} />
      </ScreenScrollView>
    </Screen>
  );
}
