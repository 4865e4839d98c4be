import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HeaderTile, HeaderTileRow } from '../../components';
import { getGoalProgress } from '../../domain/dashboard';
import { getBusiness } from '../../domain/records';
import { getDayPoints, getMonthTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import { isZeroDecimal } from '../../utils/decimal';

// With a longer value in the `figure` variant, the two tiles do not fit one row of a 360 dp window.
const MAX_FIGURE_CHARACTER_COUNT = 11;

/** The month's points against the goal, today's points and the month's profit. */
export default function MonthFigures() {
  const { t } = useTranslation('myDay');
  const { formatCurrency, formatMonthName, formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const month = getMonth(today);
  const { pointsGoal } = getBusiness(records);
  const hasGoal = pointsGoal > 0;
  const { points, profit, saleCount } = getMonthTotals(records, month);
  const todayPoints = getDayPoints(records, today);
  const pointsText = formatNumber(points);
  const profitText = formatCurrency(profit);
  const characterCount = Math.max(pointsText.length, profitText.length);
  const valueVariant = characterCount * fontScale > MAX_FIGURE_CHARACTER_COUNT ? 'section' : 'figure';

  return (
    <HeaderTileRow>
      <HeaderTile
        isLarge
        label={t('points')}
        labelDetail={!isZeroDecimal(todayPoints) && t('todayPoints', { points: formatNumber(todayPoints) })}
        value={pointsText}
        valueVariant={valueVariant}
        valueSuffix={hasGoal && t('ofGoal', { goal: formatNumber(pointsGoal) })}
        caption={!hasGoal && t('thisMonth')}
        progress={hasGoal ? getGoalProgress(records, month, today).ratio : undefined}
        onPress={() => navigation.navigate('Dashboard')}
      />
      <HeaderTile
        isLarge
        label={t('monthProfit', { month: formatMonthName(month) })}
        value={profitText}
        valueVariant={valueVariant}
        caption={t('saleCount', { count: saleCount })}
        onPress={() => navigation.navigate('Sales')}
      />
    </HeaderTileRow>
  );
}
