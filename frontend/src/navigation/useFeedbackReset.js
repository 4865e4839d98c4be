import { useContext, useEffect } from 'react';

import { useFeedback } from '../hooks/useFeedback';
import { SessionContext } from '../providers/SessionProvider';
import { getFlowKey } from './sessionFlow';

/**
 * Closes the snackbar and the dialog with the screens that opened them. The reset is synchronous, so that it
 * does not close the snackbar that then confirms a sign-out.
 */
export function useFeedbackReset() {
  const { store: sessionStore } = useContext(SessionContext);
  const clearFeedback = useFeedback((state) => state.clearFeedback);

  useEffect(
    () =>
      sessionStore.subscribe((session, previousSession) => {
        if (getFlowKey(session) !== getFlowKey(previousSession)) {
          clearFeedback();
        }
      }),
    [sessionStore, clearFeedback],
  );
}
