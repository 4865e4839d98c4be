import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';

/** The bordered box of an input. Focus adds an outline, which does not move the content. */
export default function InputFrame({ isFocused = false, hasError = false, style, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.error, style]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.input,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primaryText,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.primaryText,
    },
    error: { borderColor: colors.error, outlineColor: colors.error },
  });
