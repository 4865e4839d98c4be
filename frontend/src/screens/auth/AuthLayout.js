import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components';
import { spacing } from '../../constants/theme';
import AuthHeader from './AuthHeader';

// Keeps an error and the submit button, which follow the focused input, above the keyboard.
const KEYBOARD_OFFSET = 180;

/** A sign-in step: `children` under an AuthHeader that scrolls with them. Other props go to AuthHeader. */
export default function AuthLayout({ children, ...headerProps }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <AuthHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
});
