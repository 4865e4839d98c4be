import { useRef } from 'react';

/**
 * Defers an action until a Sheet is gone, so that the action can present another modal on iOS.
 * Pass `handleClosed` as the Sheet's `onClosed`, and call `closeThenRun(action)`.
 */
export function useActionAfterClose(onClose) {
  const pendingActionRef = useRef(null);

  function closeThenRun(action) {
    pendingActionRef.current = action;
    onClose();
  }

  function handleClosed() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return { closeThenRun, handleClosed };
}
