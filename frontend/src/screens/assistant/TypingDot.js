import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

const PULSE_DURATION_MS = 480;
const DIMMED_OPACITY = 0.3;

export default function TypingDot({ delayMs }) {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.primaryText },
  });
