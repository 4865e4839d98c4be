/** The development entry point: the real services on a phone, and stand-ins for the native ones in a browser. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDeviceServices } from 'frontend/src/services/createDeviceServices';
import { Platform } from 'react-native';

import { addBrowserStyles } from './preview/browserStyles';
import PreviewApp from './preview/PreviewApp';
import { saveLinkedSession } from './preview/previewSession';
import { API_URL } from './preview/serverUrls';
import { browserStandIns } from './standIns';

function registerApp(services) {
  registerRootComponent(() => <PreviewApp services={services} />);
}

const deviceServices = createDeviceServices({ apiUrl: API_URL });

if (Platform.OS === 'web') {
  const browserServices = { ...deviceServices, ...browserStandIns };
  addBrowserStyles();
  saveLinkedSession(browserServices).then(() => registerApp(browserServices));
} else {
  registerApp(deviceServices);
}
