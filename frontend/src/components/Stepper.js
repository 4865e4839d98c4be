import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, radii, sizes, typography } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppTextInput from './AppTextInput';
import Field from './Field';
import IconButton from './IconButton';

const DIGIT_WIDTH = 12;

/**
 * A whole number that is typed or stepped. The buttons stay within `min` and `max`; typed text is
 * reported unchanged, for the form to validate. Other props (`isLabelHidden`, `hint`) go to Field.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange
 */
export default function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = 999999,
  error,
  ref,
  ...fieldProps
}) {
  const { t } = useTranslation('components');
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const text = String(value ?? '');
  const count = Number(text) || 0;
  const digitCount = Math.min(text.length, String(max).length);
  const inputWidth = Math.max(sizes.touchTarget, digitCount * DIGIT_WIDTH * fontScale);

  function changeCount(nextCount) {
    onChange(String(Math.min(Math.max(nextCount, min), max)));
  }

  return (
    <Field label={label} error={error} {...fieldProps}>
      <View style={[styles.stepper, Boolean(error) && styles.error]}>
        <IconButton
          icon="remove"
          color="primaryText"
          label={t('decrease', { label })}
          isDisabled={count <= min}
          onPress={() => changeCount(Math.ceil(count) - 1)}
        />
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.input, { width: inputWidth }]}
        />
        <IconButton
          icon="add"
          color="primaryText"
          label={t('increase', { label })}
          isDisabled={count >= max}
          onPress={() => changeCount(Math.floor(count) + 1)}
        />
      </View>
    </Field>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignSelf: 'flex-start',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.nestedSurface,
    },
    error: { borderColor: colors.error },
    input: { fontFamily: fonts.bold, fontSize: typography.section.fontSize, textAlign: 'center' },
  });
