import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useMemo } from 'react';

import { createNavigationTheme } from '../constants/navigationTheme';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import BusinessNavigator from './BusinessNavigator';

// The splash screen stays until the first screen is ready.
preventAutoHideAsync();

export default function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const status = useSession((session) => session.status);

  if (status !== 'ready') {
    return null;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <BusinessNavigator />
    </NavigationContainer>
  );
}
