import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePointsText } from '../shared/usePointsText';

// The most characters that fit beside the ring in the display size at 360 dp.
const MAX_DISPLAY_LENGTH = 11;

/** The points of a GoalProgress against its goal, and what remains to reach it. */
export default function GoalPoints({ progress }) {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const describePoints = usePointsText();
  const { points, pointsGoal, remainingPoints, pointsPerDay, isReached } = progress;
  const hasGoal = pointsGoal > 0;
  const figures = { points: formatNumber(points), goal: formatNumber(pointsGoal) };
  const pointsVariant = figures.points.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display';

  function describeStatus() {
    if (!hasGoal) {
      return t('goal.none');
    }
    if (isReached) {
      return t('goal.reached');
    }
    if (pointsPerDay === null) {
      return t('goal.missed', { pointsText: describePoints(remainingPoints) });
    }
    return t('goal.perDay', { pointsText: describePoints(pointsPerDay) });
  }

  return (
    <View>
      <View
        accessible
        aria-label={hasGoal ? t('goal.summary', figures) : describePoints(points)}
        style={styles.line}
      >
        <AppText variant={pointsVariant} color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {figures.points}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {hasGoal ? t('goal.suffix', figures) : t('goal.unit', { count: Number(points) })}
        </AppText>
      </View>
      <AppText variant="label" color="onPrimary">
        {describeStatus()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
