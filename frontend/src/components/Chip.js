import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import PressableOpacity from './PressableOpacity';

/**
 * A pill. Its role is radio when `isSelected` is a boolean, and button otherwise.
 * Other props go to PressableOpacity.
 * @param {string} props.label
 * @param {string} [props.icon] An Ionicons name.
 */
export default function Chip({ label, icon, isSelected, ...pressableProps }) {
  const styles = useThemedStyles(createStyles);
  const contentColor = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <PressableOpacity
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableOpacity>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
