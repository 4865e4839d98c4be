import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes } from '../constants/theme';

/**
 * A button of at least 48 dp that dims while pressed. It has no animation, so it is cheap in long lists.
 * Other props go to Pressable.
 * @param {boolean} [props.isDisabled]
 */
export default function PressableOpacity({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
