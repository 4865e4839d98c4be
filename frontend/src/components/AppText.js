import { Text } from 'react-native';

import { typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * Themed text. It accepts `aria-live`, which Text ignores. Other props go to Text.
 * @param {string} [props.variant] A key of `typography`.
 * @param {string} [props.color] A palette key, such as 'textSecondary', 'onPrimary' or a tone.
 * @param {'left'|'center'|'right'} [props.align]
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  // iOS does not shrink `lineHeight`. If the frame is rounded below it, no size fits and the text is drawn at 4 pt.
  const fontStyle = textProps.adjustsFontSizeToFit ? { fontFamily, fontSize } : typography[variant];

  return (
    <Text
      {...textProps}
      accessibilityLiveRegion={liveRegion}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
