import { useTranslation } from 'react-i18next';

import { getReceivables } from '../../domain/balances';
import { getAgenda } from '../../domain/calendar';
import { listConsumptionSummaries } from '../../domain/consumption';
import { getGoalProgress } from '../../domain/dashboard';
import { countExpiringLots, getInventoryTotals } from '../../domain/inventory';
import { getMonthTotals } from '../../domain/saleTotals';
import { countPartners } from '../../domain/team';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';

/** Returns the line under each tile of the More screen, by tile name. There are none before the first sync. */
export function useTileSummaries() {
  const { t } = useTranslation('more');
  const { formatNumber, formatShortCurrency } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const month = getMonth(today);

  function describeDashboard() {
    const { percent } = getGoalProgress(records, month, today);
    return percent === null ? t('pointsAndProfit') : t('percentOfGoal', { percent: formatNumber(percent) });
  }

  function describeSales() {
    const { totalAmount, debtors } = getReceivables(records);
    if (debtors.length > 0) {
      return t('owedToYou', { amount: formatShortCurrency(totalAmount) });
    }
    return t('monthSaleCount', { count: getMonthTotals(records, month).saleCount });
  }

  function describeProducts() {
    const expiringLotCount = countExpiringLots(records, today);
    if (expiringLotCount > 0) {
      return t('expiringLotCount', { count: expiringLotCount });
    }
    const { unitCount } = getInventoryTotals(records, today);
    return t('common:inStock', { unitCount: formatNumber(unitCount) });
  }

  function describeConsumption() {
    const supply = listConsumptionSummaries(records, today)[0]?.supply;
    if (!supply) {
      return t('trackOwnUse');
    }
    return supply.daysLeft > 0 ? t('restockInDays', { count: supply.daysLeft }) : t('restockNow');
  }

  if (!hasCompletedFirstSync) {
    return {};
  }
  return {
    dashboard: describeDashboard(),
    sales: describeSales(),
    products: describeProducts(),
    team: t('partnerCount', { count: countPartners(records) }),
    calendar: t('openItemCount', { count: getAgenda(records, today, today).openCount }),
    consumption: describeConsumption(),
  };
}
