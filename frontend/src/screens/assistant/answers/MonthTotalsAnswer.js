import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow, ProgressBar } from '../../../components';
import { spacing } from '../../../constants/theme';
import { getGoalProgress } from '../../../domain/dashboard';
import { getMonthTotals } from '../../../domain/saleTotals';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { isNegativeDecimal } from '../../../utils/decimal';
import { capitalizeText } from '../../../utils/text';
import { usePointsText } from '../../shared/usePointsText';
import AnswerCard from './AnswerCard';

export default function MonthTotalsAnswer({ query: { month } }) {
  const { t } = useTranslation('dashboard');
  const { formatCurrency, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const describePoints = usePointsText();
  const { amount, points, profit } = getMonthTotals(records, month);
  const { pointsGoal, percent, ratio } = getGoalProgress(records, month, today);

  return (
    <AnswerCard
      icon="stats-chart-outline"
      tone="teal"
      overline={capitalizeText(formatMonth(month))}
      title={describePoints(points)}
      onOpen={() => navigation.navigate('Dashboard', { month })}
    >
      <View style={styles.figures}>
        {pointsGoal > 0 && (
          <>
            <DetailRow
              label={t('chart.goal')}
              value={t('assistant:answers.goalProgress', { percent, goal: pointsGoal })}
            />
            <ProgressBar label={t('chart.goal')} progress={ratio} style={styles.progress} />
          </>
        )}
        <DetailRow label={t('tiles.sales')} value={formatCurrency(amount)} />
        <DetailRow
          label={t('tiles.profit')}
          value={formatCurrency(profit)}
          valueColor={isNegativeDecimal(profit) ? 'error' : 'success'}
        />
      </View>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  progress: { marginTop: 2, marginBottom: spacing.sm },
});
