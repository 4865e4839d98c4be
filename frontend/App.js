import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppNavigator from './src/navigation/AppNavigator';
import FeedbackProvider from './src/providers/FeedbackProvider';
import FormattersProvider from './src/providers/FormattersProvider';
import NotificationsProvider from './src/providers/NotificationsProvider';
import PreferencesProvider from './src/providers/PreferencesProvider';
import ServicesProvider from './src/providers/ServicesProvider';
import SessionProvider from './src/providers/SessionProvider';
import TodayProvider from './src/providers/TodayProvider';
import CrashScreen from './src/screens/shared/CrashScreen';

/** `services` holds all device and network I/O; see src/services/createDeviceServices.js. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <PreferencesProvider>
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <SessionProvider>
                  <TodayProvider>
                    <FormattersProvider>
                      <FeedbackProvider>
                        <NotificationsProvider>
                          <AppNavigator />
                        </NotificationsProvider>
                      </FeedbackProvider>
                    </FormattersProvider>
                  </TodayProvider>
                </SessionProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
