import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Field from './Field';
import Icon from './Icon';
import InputFrame from './InputFrame';

/**
 * A text input with the `label`, `isLabelHidden`, `error` and `hint` of Field. Other props and `ref` go to TextInput.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 * @param {string} [props.icon] An Ionicons name.
 * @param {string} [props.prefix] Text before the value, such as a currency symbol.
 * @param {string} [props.suffix] Text after the value, such as a unit.
 */
export default function TextField({
  label,
  isLabelHidden,
  value,
  onChange,
  error,
  hint,
  icon,
  prefix,
  suffix,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} style={style}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)} style={styles.frame}>
        {icon && <Icon name={icon} />}
        {prefix ? (
          <AppText variant="input" color="textSecondary">
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value ?? ''}
          onChangeText={onChange}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant="caption" color="textSecondary">
            {suffix}
          </AppText>
        ) : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingHorizontal: 14 },
  input: { flex: 1 },
  multiline: { minHeight: 104, maxHeight: 200, paddingVertical: 14, textAlignVertical: 'top' },
});
