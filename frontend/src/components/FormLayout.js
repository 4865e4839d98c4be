import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { FormScrollContext } from '../hooks/useScrollOnFocus';
import ScreenFooter from './ScreenFooter';

/**
 * Scrolling fields above a footer. The focused field and the footer stay above the keyboard.
 * @param {ReactNode} [props.footer] Usually the submit Button.
 */
export default function FormLayout({ footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = { paddingBottom: bottom + spacing.md };

  const scrollToView = useCallback(async (view) => {
    // KeyboardAwareScrollView sets its own offset until the keyboard has closed.
    await KeyboardController.dismiss();
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current.scrollTo({ y: top - spacing.gutter });
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} style={[styles.fields, !footer && safeAreaPadding]}>
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xl },
});
