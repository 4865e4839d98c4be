import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';

/** Returns the distance from the bottom of the window to the top of the tab bar's raised button. */
export function useTabBarInset() {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom, spacing.md) + sizes.tabBar + sizes.tabBarButtonOverhang;
}
