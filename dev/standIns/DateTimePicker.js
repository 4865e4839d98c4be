import { Button, InputFrame, Sheet } from 'frontend/src/components';
import { spacing, typography } from 'frontend/src/constants/theme';
import { useTheme } from 'frontend/src/hooks/useTheme';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Browser stand-in for services.DateTimePicker: an HTML date or time input in a Sheet. */
export default function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation('components');
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);

  function handleConfirm() {
    if (inputRef.current.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={handleConfirm} />}
    >
      <InputFrame>
        <input
          ref={inputRef}
          required
          type={mode}
          aria-label={title}
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          style={{ ...inputStyle, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
        />
      </InputFrame>
    </Sheet>
  );
}

const inputStyle = {
  ...typography.input,
  flex: 1,
  padding: spacing.lg,
  border: 'none',
  outline: 'none',
  background: 'none',
};
