import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useMemo } from 'react';

import { createNavigationTheme } from '../constants/navigationTheme';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import AuthNavigator from './AuthNavigator';
import BusinessNavigator from './BusinessNavigator';
import { getFlowKey, getFlowName } from './sessionFlow';
import { useFeedbackReset } from './useFeedbackReset';
import { useSystemAppearance } from './useSystemAppearance';

// The splash screen stays until the first screen is ready.
preventAutoHideAsync();

/** The container's key unmounts every screen of one user or business before another's opens. */
export default function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const flowName = useSession(getFlowName);
  const flowKey = useSession(getFlowKey);
  useFeedbackReset();
  useSystemAppearance();

  if (flowName === 'loading') {
    return null;
  }
  return (
    <NavigationContainer
      key={flowKey}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      {flowName === 'business' ? <BusinessNavigator /> : <AuthNavigator flowName={flowName} />}
    </NavigationContainer>
  );
}
