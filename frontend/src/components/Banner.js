import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import PressableOpacity from './PressableOpacity';

/**
 * An inline notice. With `onPress` it is a button that ends in `actionLabel` or a chevron.
 * @param {string} props.text
 * @param {string} [props.tone] One of TONES.
 * @param {string} [props.icon] An Ionicons name.
 */
export default function Banner({ text, tone = 'amber', icon, actionLabel, onPress, style }) {
  const { colors } = useTheme();
  const bannerStyle = [styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style];
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="label" color={tone} style={styles.text}>
        {text}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressableOpacity aria-live="polite" onPress={onPress} style={bannerStyle}>
      {content}
      {actionLabel ? (
        <AppText variant="labelStrong" color={tone} style={styles.action}>
          {actionLabel}
        </AppText>
      ) : (
        <Icon name="chevron-forward" size={18} color={tone} />
      )}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
