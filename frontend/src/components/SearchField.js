import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const VARIANT_COLORS = {
  header: {
    fill: 'headerTile',
    border: 'transparent',
    text: 'onPrimary',
    hint: 'onPrimary',
    selection: 'headerProgress',
  },
  surface: { fill: 'nestedSurface', border: 'inputBorder', text: 'text', hint: 'placeholder' },
};

/**
 * Other props go to TextInput.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 * @param {string} [props.placeholder] Also the accessible name.
 * @param {'header'|'surface'} [props.variant] The background that the field is on.
 */
export default function SearchField({
  value,
  onChange,
  placeholder,
  variant = 'header',
  style,
  ...inputProps
}) {
  const { t } = useTranslation('components');
  const { colors } = useTheme();
  const { fill, border, text, hint, selection } = VARIANT_COLORS[variant];
  const label = placeholder ?? t('search');

  return (
    <View style={[styles.field, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}>
      <Icon name="search" size={18} color={hint} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        color={text}
        placeholderColor={hint}
        selectionColor={colors[selection]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          color={hint}
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  input: { flex: 1, marginHorizontal: spacing.sm, fontSize: typography.body.fontSize },
});
