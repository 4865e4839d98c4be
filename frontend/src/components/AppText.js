import { Text } from 'react-native';

import { typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * Themed text. Other props go to Text.
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.color] A palette key, such as 'textSecondary', 'onPrimary' or a tone.
 * @param {'left'|'center'|'right'} [props.align]
 */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text {...textProps} style={[typography[variant], { color: colors[color], textAlign: align }, style]} />
  );
}
