import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';
import PressableOpacity from './PressableOpacity';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', content: 'textSecondary' },
  filled: { fill: 'primary', content: 'onPrimary' },
  tinted: { fill: 'primaryTint', content: 'primaryText' },
  header: { fill: 'transparent', content: 'onPrimary' },
  headerFilled: { fill: 'headerTile', content: 'onPrimary' },
};

/**
 * Other props, such as `onPress` and `isDisabled`, go to PressableOpacity.
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.label The accessible name.
 * @param {'plain'|'filled'|'tinted'|'header'|'headerFilled'} [props.variant]
 * @param {string} [props.color] A palette key for the icon.
 */
export default function IconButton({ icon, label, variant = 'plain', color, size = 22, ...pressableProps }) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <PressableOpacity aria-label={label} {...pressableProps}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={size} color={color ?? content} />
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
  },
});
