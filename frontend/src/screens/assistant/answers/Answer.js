import { ListSkeleton } from '../../../components';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import AgendaAnswer from './AgendaAnswer';
import BalancesAnswer from './BalancesAnswer';
import ExpiringAnswer from './ExpiringAnswer';
import LastPurchaseAnswer from './LastPurchaseAnswer';
import MonthTotalsAnswer from './MonthTotalsAnswer';
import MyDayAnswer from './MyDayAnswer';
import StockAnswer from './StockAnswer';

const COMPONENTS_BY_QUERY_TYPE = {
  agenda: AgendaAnswer,
  balances: BalancesAnswer,
  expiring: ExpiringAnswer,
  lastPurchase: LastPurchaseAnswer,
  monthTotals: MonthTotalsAnswer,
  myDay: MyDayAnswer,
  stock: StockAnswer,
};

/** Answers `query` from the current records, which are incomplete until the first sync ends. */
export default function Answer({ query }) {
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const QueryAnswer = COMPONENTS_BY_QUERY_TYPE[query.type];

  return hasCompletedFirstSync ? <QueryAnswer query={query} /> : <ListSkeleton leading="tile" rowCount={1} />;
}
