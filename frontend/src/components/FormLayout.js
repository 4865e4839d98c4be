import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import ScreenFooter from './ScreenFooter';

/**
 * Scrolling fields above a footer. The focused field and the footer stay above the keyboard.
 * @param {ReactNode} [props.footer] Usually the submit Button.
 */
export default function FormLayout({ footer, contentContainerStyle, children, ref }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = { paddingBottom: bottom + spacing.md };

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
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xl },
});
