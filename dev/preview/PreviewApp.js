import App from 'frontend/App';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DemoButton from './DemoButton';
import { saveDemoSession } from './previewSession';
import { DEMO_SESSION_URL } from './serverUrls';

const TOKEN_POLL_INTERVAL_MS = 500;

/** The app exposes no state to its entry point, so this polls the token storage. */
function useIsSignedOut(tokenStorage) {
  const [isSignedOut, setIsSignedOut] = useState(false);

  useEffect(() => {
    const checkToken = async () => setIsSignedOut(!(await tokenStorage.readToken()));
    const intervalId = setInterval(checkToken, TOKEN_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [tokenStorage]);

  return isSignedOut;
}

/** The app, with a button that opens the demo business while nobody is signed in. */
export default function PreviewApp({ services }) {
  const isSignedOut = useIsSignedOut(services.tokenStorage);
  const [isOpeningDemo, setIsOpeningDemo] = useState(false);

  async function openDemo() {
    setIsOpeningDemo(true);
    try {
      await saveDemoSession(services);
    } finally {
      setIsOpeningDemo(false);
    }
  }

  if (isOpeningDemo) {
    return null;
  }
  return (
    <View style={styles.container}>
      <App services={services} />
      {Boolean(DEMO_SESSION_URL) && isSignedOut && <DemoButton onPress={openDemo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
