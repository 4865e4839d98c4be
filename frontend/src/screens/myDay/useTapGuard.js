import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns `guardTap(action)`, which ignores a call while the previous `action` runs and shortly after it.
 * All cards share one guard: when a card leaves, the second tap of a double tap lands on the next card.
 */
export function useTapGuard() {
  const isLockedRef = useRef(false);

  return useCallback(async (action) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    try {
      await action();
    } finally {
      setTimeout(() => {
        isLockedRef.current = false;
      }, DOUBLE_TAP_INTERVAL_MS);
    }
  }, []);
}
