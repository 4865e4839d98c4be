import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import { MAX_BAR_HEIGHT, VALUE_LABEL_HEIGHT } from './barChartLayout';
import PressableOpacity from './PressableOpacity';

export const PLOT_HEIGHT = MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT;
const BAR_RADIUS = 8;

/** One bar of a BarChart with its labels. `layout` is the bar's entry in `barLayouts`. */
export default function BarChartColumn({ bar, layout, isSelected, onPress }) {
  const { colors } = useTheme();
  const labelProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'text' : 'textSecondary',
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };

  return (
    <PressableOpacity
      aria-label={bar.description}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
          <Rect
            x="15%"
            y={PLOT_HEIGHT - layout.height}
            width="70%"
            height={layout.height}
            rx={Math.min(BAR_RADIUS, layout.height / 2)}
            fill={isSelected ? colors.primaryText : colors.primaryMuted}
          />
        </Svg>
        <AppText {...labelProps} style={[styles.valueLabel, { bottom: layout.labelOffset }]}>
          {bar.valueText}
        </AppText>
      </View>
      <AppText {...labelProps}>{bar.label}</AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  // Six columns of the default minimum width would overflow a 320 dp screen.
  column: { flex: 1, gap: spacing.sm, minWidth: 0 },
  valueLabel: { position: 'absolute', start: 0, end: 0, paddingBottom: 3 },
});
