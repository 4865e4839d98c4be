import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemedStyles } from '../hooks/useThemedStyles';

/** A modal window over a dimmed backdrop. The backdrop, Android back and the VoiceOver escape gesture call `onClose`. */
export default function Overlay({ isVisible, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={Boolean(isVisible)}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView onAccessibilityEscape={() => onClose()} style={styles.root}>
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
