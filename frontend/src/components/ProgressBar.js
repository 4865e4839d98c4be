import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * @param {number} props.progress Clamped to 0..1; NaN (0 of 0) counts as 0.
 * @param {string} props.label The accessible name.
 * @param {string} [props.color] A palette key.
 * @param {string} [props.trackColor] A palette key.
 */
export default function ProgressBar({
  progress,
  label,
  color = 'primaryText',
  trackColor = 'divider',
  style,
}) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
