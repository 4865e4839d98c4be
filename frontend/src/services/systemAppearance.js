import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const systemAppearance = {
  /** Applies 'light', 'dark' or 'system' to what the system draws for the app, such as pickers and share sheets. */
  setColorScheme: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  /** Colors the root view, which shows between screens and behind the keyboard. */
  setBackgroundColor: setBackgroundColorAsync,
};
