import { useState } from 'react';

import FeedbackHost from '../components/FeedbackHost';
import { createFeedbackStore } from '../store/feedbackStore';
import { FeedbackContext } from './FeedbackContext';

/** Backs useSnackbar and useConfirm. Requires the theme, safe-area, keyboard and i18n providers above it. */
export default function FeedbackProvider({ children }) {
  const [store] = useState(createFeedbackStore);

  return (
    <FeedbackContext value={store}>
      {children}
      <FeedbackHost />
    </FeedbackContext>
  );
}
