import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

/** The dashed line that marks the goal in a BarChart and in its legend. */
export default function GoalLine({ width = '100%', style }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={2} style={style}>
      <Line
        x1={0}
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.accentText}
        strokeWidth={1.25}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}
