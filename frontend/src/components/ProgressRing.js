import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

const SIZE = 106;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/**
 * A decorative ring on a ScreenHeader. `children` go inside it and state the progress as text.
 * @param {number} props.progress From 0 to 1.
 */
export default function ProgressRing({ progress, children }) {
  const { colors } = useTheme();

  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.headerTile} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.headerProgress}
            strokeLinecap="round"
            strokeDasharray={`${progress * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: STROKE_WIDTH },
});
