import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import FeedbackHost from '../components/FeedbackHost';
import { createFeedbackStore } from '../store/feedbackStore';
import { FeedbackContext } from './FeedbackContext';

/** Backs useSnackbar and useConfirm. Requires the theme, safe-area, keyboard and i18n providers above it. */
export default function FeedbackProvider({ children }) {
  const [store] = useState(createFeedbackStore);
  const isCoveredByDialog = useStore(
    store,
    (state) => state.confirmation !== null && state.hostIds.length === 0,
  );

  return (
    <FeedbackContext value={store}>
      <View aria-hidden={isCoveredByDialog} collapsable={false} style={styles.content}>
        {children}
      </View>
      <FeedbackHost />
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
