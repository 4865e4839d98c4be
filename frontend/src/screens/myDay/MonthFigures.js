import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderTile, HeaderTileRow } from '../../components';
import { getGoalProgress } from '../../domain/dashboard';
import { getBusiness } from '../../domain/records';
import { getDayPoints, getMonthTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import { isZeroDecimal } from '../../utils/decimal';

/** The month's points against the goal, today's points and the month's profit. */
export default function MonthFigures() {
  const { t } = useTranslation('myDay');
  const { formatCurrency, formatMonthName, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const month = getMonth(today);
  const { pointsGoal } = getBusiness(records);
  const { points, profit, saleCount } = getMonthTotals(records, month);
  const todayPoints = getDayPoints(records, today);

  return (
    <HeaderTileRow>
      <HeaderTile
        isLarge
        label={t('points')}
        labelDetail={!isZeroDecimal(todayPoints) && t('todayPoints', { points: formatNumber(todayPoints) })}
        value={formatNumber(points)}
        valueSuffix={pointsGoal > 0 && t('ofGoal', { goal: formatNumber(pointsGoal) })}
        progress={pointsGoal > 0 ? getGoalProgress(records, month, today).ratio : undefined}
        onPress={() => navigation.navigate('Dashboard')}
      />
      <HeaderTile
        isLarge
        label={t('monthProfit', { month: formatMonthName(month) })}
        value={formatCurrency(profit)}
        caption={t('saleCount', { count: saleCount })}
        onPress={() => navigation.navigate('Sales')}
      />
    </HeaderTileRow>
  );
}
