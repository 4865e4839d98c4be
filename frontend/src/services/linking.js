import { Linking } from 'react-native';

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
