import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../constants/theme';
import AppText from './AppText';
import PressableOpacity from './PressableOpacity';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 8000;
const PAPER_CONTENT_MARGIN = 14;

/**
 * The snackbar behind useSnackbar. Actions move under the message when they do not fit beside it.
 * @param {number} props.bottomOffset The height of the tab bar or footer, including the safe-area inset.
 * @param {boolean} props.isAtTop Used over a Sheet, which occupies the bottom of the window.
 */
export default function AppSnackbar({ message, actions, bottomOffset, isAtTop, onDismiss }) {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const barHeight = Math.max(bottomOffset - bottom, 0);
  const position = isAtTop ? { top } : { bottom: barHeight + Math.max(keyboardHeight, bottom) };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function handleActionPress(action) {
    onDismiss();
    action.onPress();
  }

  return (
    <Snackbar
      visible
      accessibilityLiveRegion="none"
      duration={actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, position]}
      style={styles.snackbar}
    >
      <View style={styles.content}>
        <AppText variant="label" color="onSnackbar" style={styles.message}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map((action) => (
            <PressableOpacity key={action.label} onPress={() => handleActionPress(action)}>
              <AppText variant="labelStrong" color="snackbarAction" align="center">
                {action.label}
              </AppText>
            </PressableOpacity>
          ))}
        </View>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.button },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginVertical: -PAPER_CONTENT_MARGIN,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: '100%', paddingVertical: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    maxWidth: '100%',
    marginStart: 'auto',
    // The 48 dp targets extend into the padding of `content`.
    marginVertical: -spacing.sm,
  },
});
