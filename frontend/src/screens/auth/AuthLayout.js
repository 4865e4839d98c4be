import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components';
import { spacing } from '../../constants/theme';
import AuthHeader from './AuthHeader';

// Keeps an error and the submit button, which follow the focused input, above the keyboard.
const KEYBOARD_OFFSET = 180;

/**
 * A sign-in step: `children` under an AuthHeader that scrolls with them. Other props go to AuthHeader.
 * @param {'fill'|'half'|'compact'} [props.headerSize] 'fill' takes the height that `children` leave.
 */
export default function AuthLayout({ headerSize = 'fill', children, ...headerProps }) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const headerStyle = [
    headerSize === 'fill' && styles.fill,
    headerSize === 'half' && { minHeight: height / 2 },
  ];

  return (
    <Screen>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fill, { paddingBottom: bottom }]}
      >
        <AuthHeader {...headerProps} isCompact={headerSize === 'compact'} style={headerStyle} />
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
});
