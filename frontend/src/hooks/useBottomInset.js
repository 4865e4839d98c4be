import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from './useTabBarInset';

/** Returns the covered height at the bottom: the tab bar on a tab screen, the safe-area inset elsewhere. */
export function useBottomInset() {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  return isTabScreen ? tabBarInset : bottom;
}
