import { StyleSheet } from 'react-native';

import { AppText, DetailRow, Field, Icon, PressableOpacity } from '../../../components';
import { spacing } from '../../../constants/theme';

/**
 * A field of an action card, followed by `children`.
 * @param {?string} props.value
 * @param {string} props.placeholder Shown while there is no `value`.
 * @param {boolean} props.isEditable False for a value that the message stated, which changes through Edit.
 */
export default function FieldRow({ label, value, placeholder, isEditable, error, onPress, children }) {
  const valueText = value ?? placeholder;

  return (
    <>
      {isEditable ? (
        <PressableOpacity
          aria-label={`${label}, ${valueText}`}
          accessibilityHint={error}
          onPress={onPress}
          style={styles.row}
        >
          <Field error={error} style={[styles.field, styles.label]}>
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
          </Field>
          <AppText
            variant="labelStrong"
            color={value ? 'text' : 'primaryText'}
            align="right"
            style={styles.value}
          >
            {valueText}
          </AppText>
          <Icon name="chevron-down" size={16} color="primaryText" />
        </PressableOpacity>
      ) : (
        <Field error={error} style={styles.field}>
          <DetailRow label={label} value={value} />
        </Field>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  label: { flex: 1, marginEnd: spacing.sm },
  value: { maxWidth: '58%' },
});
