import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useFeedback } from '../hooks/useFeedback';
import { useThemedStyles } from '../hooks/useThemedStyles';

/** A modal window over a dimmed backdrop. The backdrop, Android back and the VoiceOver escape gesture call `onClose`. */
export default function Overlay({ isVisible, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const hasConfirmation = useFeedback((state) => state.confirmation !== null);
  const resolveConfirmation = useFeedback((state) => state.resolveConfirmation);

  // A Modal receives Android back before the confirmation dialog inside it.
  function handleBack() {
    if (hasConfirmation) {
      resolveConfirmation(false);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={Boolean(isVisible)}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={handleBack}
    >
      <GestureHandlerRootView onAccessibilityEscape={handleBack} style={styles.root}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.backdrop },
  });
