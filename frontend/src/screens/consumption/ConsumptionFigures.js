import { useTranslation } from 'react-i18next';

import { HeaderTile, HeaderTileRow } from '../../components';
import { countUnitsUsedInMonth } from '../../domain/consumption';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';

/** The header figures of My Consumption. `summaries` has the soonest restock first. */
export default function ConsumptionFigures({ summaries, history }) {
  const { t } = useTranslation('consumption');
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const monthUnitCount = countUnitsUsedInMonth(history, getMonth(today));

  function describeNextRestock() {
    const supply = summaries.find((summary) => summary.isRestockPending)?.supply;
    if (!supply) {
      return t('inventory:none');
    }
    return supply.daysLeft > 0 ? formatShortDate(supply.restockDate) : t('restockNow');
  }

  return (
    <HeaderTileRow>
      <HeaderTile
        isLarge
        label={t('usedThisMonth')}
        value={t('inventory:unitCount', { count: monthUnitCount })}
      />
      <HeaderTile isLarge label={t('nextRestock')} value={describeNextRestock()} />
    </HeaderTileRow>
  );
}
