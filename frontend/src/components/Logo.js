import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

/**
 * The brand mark: a rising sun over a smile.
 * @param {number} [props.size] The width; the height is three quarters of it.
 * @param {boolean} [props.isOnHeader] Uses the colors for a primary background.
 */
export default function Logo({ size = 120, isOnHeader = false }) {
  const { colors } = useTheme();
  const sunColor = isOnHeader ? colors.logoSunOnHeader : colors.logoSun;
  const smileColor = isOnHeader ? colors.onPrimary : colors.teal;

  return (
    <Svg aria-hidden width={size} height={size * 0.75} viewBox="0 0 120 90" fill="none">
      <Path d="M29 61a31 31 0 0 1 62 0z" fill={sunColor} />
      <Path
        d="M60 6v13M21 23l9 9M99 23l-9 9M5 58h11M104 58h11"
        stroke={sunColor}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
      <Path d="M31 72q29 21 58 0" stroke={smileColor} strokeWidth={7.5} strokeLinecap="round" />
    </Svg>
  );
}
