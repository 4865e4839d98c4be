import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../constants/theme';
import { useSnackbarOffset } from '../hooks/useSnackbarOffset';
import { useThemedStyles } from '../hooks/useThemedStyles';

/**
 * The last child of a Screen, for its main Button. It stays above the keyboard, and snackbars stay above it.
 * @param {(height: number) => void} [props.onHeightChange]
 */
export default function ScreenFooter({ onHeightChange, children }) {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  function handleLayout({ nativeEvent: { layout } }) {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View onLayout={handleLayout} style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.footer,
    },
  });
