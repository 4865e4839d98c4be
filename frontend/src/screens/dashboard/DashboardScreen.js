import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components';
import { getGoalProgress, listChartPoints } from '../../domain/dashboard';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import PointsChart from '../shared/PointsChart';
import SyncedScrollView from '../shared/SyncedScrollView';
import { useMonthParam } from '../shared/useMonthParam';
import DashboardSkeleton from './DashboardSkeleton';
import GoalSummary from './GoalSummary';
import MoneyTiles from './MoneyTiles';
import TopPartners from './TopPartners';
import TopSales from './TopSales';

/** Route params: `month`, which defaults to the current one. */
export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const records = useRecords();
  const today = useToday();
  const isLoading = useSyncStatus((status) => !status.hasCompletedFirstSync);
  const [month, setMonth] = useMonthParam();
  const progress = getGoalProgress(records, month, today);

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack}>
        <GoalSummary progress={progress} month={month} onMonthChange={setMonth} isLoading={isLoading} />
      </ScreenHeader>
      <SyncedScrollView>
        {isLoading ? (
          <DashboardSkeleton />
        ) : (
          <>
            <MoneyTiles month={month} />
            <PointsChart
              entries={listChartPoints(records, month, today)}
              goal={progress.pointsGoal}
              selectedMonth={month}
              onSelectMonth={setMonth}
              emptyMessage={t('chart.empty')}
            />
            <TopPartners month={month} />
            <TopSales month={month} />
          </>
        )}
      </SyncedScrollView>
    </Screen>
  );
}
