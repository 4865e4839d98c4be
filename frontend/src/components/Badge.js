import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A status pill.
 * @param {string} props.label
 * @param {string} [props.tone] One of TONES.
 * @param {string} [props.icon] An Ionicons name.
 */
export default function Badge({ label, tone = 'gray', icon, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.iconTile,
  },
  label: { flexShrink: 1 },
});
