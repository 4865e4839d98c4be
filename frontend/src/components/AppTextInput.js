import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { sizes, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * A themed TextInput without a frame; its container shows the focus. Other props and `ref` go to TextInput.
 * @param {string} [props.color] A palette key.
 * @param {string} [props.placeholderColor] A palette key.
 */
export default function AppTextInput({
  color = 'text',
  placeholderColor = 'placeholder',
  selectionColor,
  style,
  ...inputProps
}) {
  const { t } = useTranslation('components');
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors[placeholderColor]}
      cursorColor={colors[color]}
      // Android takes its selection color from the native theme.
      selectionColor={selectionColor ?? Platform.select({ ios: colors.primaryText })}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // iOS number pads have no return key. This label adds one in a bar above them.
      inputAccessoryViewButtonLabel={t(inputProps.enterKeyHint === 'next' ? 'next' : 'done')}
      {...inputProps}
      style={[styles.input, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
});
