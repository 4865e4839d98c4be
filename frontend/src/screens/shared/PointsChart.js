import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, BarChart, Card, GoalLine } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { toCompactNumber } from '../../utils/compactNumber';
import { compareDecimals } from '../../utils/decimal';
import { capitalizeText } from '../../utils/text';
import { usePointsText } from './usePointsText';

/**
 * The card that charts six months of points.
 * @param {{month: string, points: string}[]} props.entries Oldest first.
 * @param {number} [props.goal] 0 hides the goal line.
 * @param {(month: string) => void} props.onSelectMonth
 * @param {string} props.emptyMessage Shown when no month has points.
 */
export default function PointsChart({ entries, goal = 0, selectedMonth, onSelectMonth, emptyMessage }) {
  const { t } = useTranslation('dashboard');
  const { formatMonth, formatNumber, formatShortMonthName } = useFormatters();
  const describePoints = usePointsText();
  const hasGoal = goal > 0;

  function buildBar({ month, points }) {
    const { value, unit } = toCompactNumber(points);
    const isGoalReached = hasGoal && compareDecimals(points, goal) >= 0;
    return {
      key: month,
      value: Number(points),
      valueText: t(`chart.compact.${unit}`, { value: formatNumber(value) }),
      label: capitalizeText(formatShortMonthName(month)),
      description: t(isGoalReached ? 'chart.barAtGoal' : 'chart.bar', {
        month: formatMonth(month),
        pointsText: describePoints(points),
      }),
    };
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {t('chart.title')}
        </AppText>
        {hasGoal && (
          <View
            accessible
            aria-label={t('chart.goalDescription', { pointsText: describePoints(goal) })}
            style={styles.legend}
          >
            <GoalLine width={20} />
            <AppText variant="caption" color="accentText">
              {t('chart.goal')}
            </AppText>
          </View>
        )}
      </View>
      <BarChart
        bars={entries.map(buildBar)}
        goal={goal}
        selectedKey={selectedMonth}
        onSelect={onSelectMonth}
        emptyMessage={emptyMessage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  title: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
