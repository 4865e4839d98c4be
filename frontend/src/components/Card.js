import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import PressableScale from './PressableScale';

/**
 * A borderless surface. Other props go to the container.
 * @param {Function} [props.onPress] Makes the whole card one button.
 * @param {boolean} [props.isPadded] Pass false when the children are rows with their own padding.
 * @param {boolean} [props.hasError] Draws an outline in the error color.
 */
export default function Card({ onPress, isPadded = true, hasError = false, style, ...containerProps }) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, hasError && styles.error, style];

  if (onPress) {
    return <PressableScale {...containerProps} onPress={onPress} pressedScale={0.98} style={cardStyle} />;
  }
  return <View {...containerProps} style={cardStyle} />;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
    padded: { padding: spacing.lg },
    clipped: { overflow: 'hidden' },
    error: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.error, outlineOffset: -1 },
  });
