import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { opacities, radii, sizes, spacing } from '../constants/theme';
import { usePressProgress } from '../hooks/usePressProgress';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const EDGE_HEIGHT = 4;
const PRESSED_OPACITY_DELTA = 1 - opacities.pressed;
const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', edge: 'primaryEdge', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'divider', edge: 'divider', content: 'primaryText' },
  danger: { fill: 'danger', border: 'danger', edge: 'dangerEdge', content: 'onPrimary' },
  text: { fill: 'transparent', border: 'transparent', content: 'primaryText' },
  dashed: { fill: 'transparent', border: 'primaryText', content: 'primaryText' },
};

/**
 * @param {string} props.label
 * @param {'primary'|'secondary'|'danger'|'text'|'dashed'} [props.variant]
 * @param {string} [props.icon] An Ionicons name.
 * @param {string} [props.color] A palette key for the label, such as 'error' on a text button.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  color,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();
  const { progress, pressHandlers } = usePressProgress();
  const { fill, border, edge, content } = VARIANT_COLORS[variant];
  const contentColor = color ?? content;
  const hasEdge = edge !== undefined;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: hasEdge ? 1 : 1 - progress.get() * PRESSED_OPACITY_DELTA,
    transform: [{ translateY: hasEdge ? progress.get() * (EDGE_HEIGHT - 1) : 0 }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      {...pressHandlers}
      style={[hasEdge && styles.raised, isDisabled && styles.disabled, style]}
    >
      {hasEdge && <View style={[styles.edge, { backgroundColor: colors[edge] }]} />}
      <Animated.View
        style={[
          styles.face,
          styles[variant],
          { backgroundColor: colors[fill], borderColor: colors[border] },
          pressedStyle,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {icon && !isLoading && <Icon name={icon} color={contentColor} />}
        <AppText variant="cardTitle" color={contentColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  raised: { paddingBottom: EDGE_HEIGHT },
  disabled: { opacity: opacities.disabled },
  edge: { position: 'absolute', top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0, borderRadius: radii.button },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
