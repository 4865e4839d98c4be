import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFeedback } from './useFeedback';

/** Keeps snackbars above the bottom `height` dp of the window while the calling screen is focused. */
export function useSnackbarOffset(height) {
  const registerBottomBar = useFeedback((state) => state.registerBottomBar);
  useFocusEffect(useCallback(() => registerBottomBar(height), [registerBottomBar, height]));
}
