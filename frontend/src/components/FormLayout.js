import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../constants/theme';
import { useSnackbarOffset } from '../hooks/useSnackbarOffset';
import { useThemedStyles } from '../hooks/useThemedStyles';

/**
 * Scrolling fields above a footer. The focused field and the footer stay above the keyboard.
 * @param {ReactNode} [props.footer] Usually the submit Button.
 */
export default function FormLayout({ footer, contentContainerStyle, children, ref }) {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = { paddingBottom: bottom + spacing.md };
  useSnackbarOffset(footerHeight);

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.fields, !footer && safeAreaPadding, contentContainerStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, safeAreaPadding]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    scrollView: { flex: 1 },
    fields: { gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xl },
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
