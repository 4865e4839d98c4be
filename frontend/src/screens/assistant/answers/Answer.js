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

/** Answers `query` from the current records. */
export default function Answer({ query }) {
  const QueryAnswer = COMPONENTS_BY_QUERY_TYPE[query.type];

  return <QueryAnswer query={query} />;
}
