import { Pressable } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { opacities } from '../constants/theme';
import { usePressProgress } from '../hooks/usePressProgress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * A button that shrinks with a spring while pressed. Other props go to Pressable.
 * @param {number} [props.pressedScale]
 * @param {boolean} [props.isDisabled]
 */
export default function PressableScale({
  pressedScale = 0.96,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { progress, pressHandlers } = usePressProgress();
  const idleOpacity = isDisabled ? opacities.disabled : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: idleOpacity * interpolate(progress.get(), [0, 1], [1, 0.85]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      {...pressHandlers}
      style={[style, animatedStyle]}
    />
  );
}
