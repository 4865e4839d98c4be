import { useEffect, useState } from 'react';

/** Returns true once `isActive` has been true for `delayMs` without interruption. */
export function useDelayedFlag(isActive, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isActive, delayMs]);

  return isActive && hasElapsed;
}
