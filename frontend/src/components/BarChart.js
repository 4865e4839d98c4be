import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import BarChartColumn, { PLOT_HEIGHT } from './BarChartColumn';
import { computeBarChartLayout } from './barChartLayout';
import GoalLine from './GoalLine';

/**
 * @typedef {object} Bar
 * @property {string} key
 * @property {number} value 0 or more.
 * @property {string} valueText Shown above the bar.
 * @property {string} label Shown under the bar.
 * @property {string} description The bar's text alternative.
 */

/**
 * A chart in which each bar is a button.
 * @param {Bar[]} props.bars
 * @param {number} props.goal The value of the dashed line; 0 hides it.
 * @param {(key: string) => void} props.onSelect
 * @param {string} props.emptyMessage Shown in the plot when every value is 0.
 */
export default function BarChart({ bars, goal, selectedKey, onSelect, emptyMessage }) {
  const values = bars.map((bar) => bar.value);
  const { goalOffset, barLayouts } = computeBarChartLayout(values, goal);

  return (
    <View style={styles.chart}>
      {goalOffset !== null && <GoalLine style={[styles.goalLine, { top: PLOT_HEIGHT - goalOffset - 1 }]} />}
      {values.every((value) => value === 0) && (
        <AppText variant="label" color="textSecondary" align="center" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
      {bars.map((bar, index) => (
        <BarChartColumn
          key={bar.key}
          bar={bar}
          layout={barLayouts[index]}
          isSelected={bar.key === selectedKey}
          onPress={() => onSelect(bar.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  goalLine: { position: 'absolute' },
  emptyMessage: { position: 'absolute', top: spacing.xxxl, start: spacing.xl, end: spacing.xl },
});
