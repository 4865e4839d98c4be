import { useContext } from 'react';
import { useStore } from 'zustand';

import { FeedbackContext } from '../providers/FeedbackContext';

/** Selects from the feedback store. Screens use useSnackbar and useConfirm instead. */
export function useFeedback(selector) {
  return useStore(useContext(FeedbackContext), selector);
}
