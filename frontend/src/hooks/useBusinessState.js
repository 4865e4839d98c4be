import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useBusinessStore } from './useBusinessStore';

/**
 * Returns `selector(state)` for the state in store/businessStore.js. The result must keep its identity for one
 * state. A screen that is not focused does no work on a change, and catches up when it gains focus.
 */
export function useBusinessState(selector) {
  const businessStore = useBusinessStore();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = businessStore.subscribe(() => {
        if (navigation?.isFocused() !== false) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [businessStore, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(businessStore.getState()));
}
