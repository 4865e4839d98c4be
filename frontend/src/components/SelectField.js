import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';
import PressableOpacity from './PressableOpacity';

/**
 * A button that looks like an input, named "<label>, <value>". Other props go to Field.
 * @param {?string} props.value The text of the current choice.
 * @param {Function} props.onPress Opens the picker.
 * @param {Function} [props.onClear] Shows a clear button while there is a value.
 * @param {string} [props.icon] An Ionicons name.
 */
export default function SelectField({
  label,
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  isDisabled,
  error,
  ...fieldProps
}) {
  const { t } = useTranslation('components');
  const text = value || (placeholder ?? t('choose'));
  const isClearable = Boolean(onClear && value);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} {...fieldProps}>
      <InputFrame hasError={Boolean(error)}>
        <PressableOpacity
          aria-label={`${label}, ${text}`}
          accessibilityHint={error}
          isDisabled={isDisabled}
          onPress={handlePress}
          style={styles.button}
        >
          {icon && <Icon name={icon} />}
          <AppText
            variant="input"
            color={value ? 'text' : 'placeholder'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </AppText>
          {!isClearable && <Icon name="chevron-down" size={18} />}
        </PressableOpacity>
        {isClearable && (
          <IconButton
            icon="close-circle"
            size={18}
            label={t('clearField', { label })}
            onPress={() => onClear()}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
