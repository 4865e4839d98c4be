import { useRef, useState } from 'react';

import { ApiError } from '../../services/api/ApiError';

/**
 * Tracks calls of the async function `sendRequest`. `send` passes its arguments on and resolves to whether the
 * call succeeded. It does nothing while another call is pending.
 * @param {(error: Error) => void} [options.onError]
 */
export function useRequest(sendRequest, { onError } = {}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // A double tap arrives before the render that sets `isPending`.
  const isLockedRef = useRef(false);

  async function send(...args) {
    if (isLockedRef.current) {
      return false;
    }
    isLockedRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await sendRequest(...args);
      return true;
    } catch (requestError) {
      if (!(requestError instanceof ApiError)) {
        console.warn('sendRequest failed', requestError);
      }
      setError(requestError);
      onError?.(requestError);
      return false;
    } finally {
      isLockedRef.current = false;
      setIsPending(false);
    }
  }

  return { send, isPending, error, clearError: () => setError(null) };
}
