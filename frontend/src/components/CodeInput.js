import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * A one-time code: a box per digit under one input, so paste and autofill work.
 * Other props and `ref` go to TextInput.
 * @param {string} props.value
 * @param {(digits: string) => void} props.onChange
 * @param {(code: string) => void} [props.onComplete] Called when an edit produces a new code of `length` digits.
 */
export default function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  length = 6,
  error,
  hint,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  // maxLength would cut a pasted "123 456" before its separator is removed.
  function handleChangeText(text) {
    const allDigits = text.replace(/\D/g, '');
    const appendedDigits = allDigits.slice(value.length);
    const isPastedCode = appendedDigits.length >= length;
    const digits = (isPastedCode ? appendedDigits : allDigits).slice(0, length);
    onChange(digits);
    if (digits.length === length && digits !== value) {
      onComplete?.(digits);
    }
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
              style={styles.box}
            >
              <AppText variant="figure">{value[index]}</AppText>
            </InputFrame>
          ))}
        </View>
        <AppTextInput
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          color="transparent"
          {...inputProps}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 56 },
  // The paste menu is disabled by an opacity below 0.01 on iOS, and by `caretHidden` on Android.
  input: { opacity: 0.02 },
});
