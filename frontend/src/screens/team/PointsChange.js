import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonths, getMonth } from '../../utils/dates';
import { isNegativeDecimal, isPositiveDecimal, subtractDecimals } from '../../utils/decimal';

/** A decrease has the error color only once the month is complete, because points are still being added. */
function classifyChange(change, isMonthComplete) {
  if (isPositiveDecimal(change)) {
    return { direction: 'increase', magnitude: change, color: 'success' };
  }
  if (isNegativeDecimal(change)) {
    const color = isMonthComplete ? 'error' : 'textSecondary';
    return { direction: 'decrease', magnitude: subtractDecimals(0, change), color };
  }
  return { direction: 'noChange', magnitude: change, color: 'textSecondary' };
}

/** The `change` in a partner's points from the month before `month`. */
export default function PointsChange({ change, month, style }) {
  const { t } = useTranslation('team');
  const { formatNumber, formatShortMonthName } = useFormatters();
  const today = useToday();
  const { direction, magnitude, color } = classifyChange(change, month < getMonth(today));

  return (
    <AppText variant="caption" color={color} style={style}>
      {t(`member.${direction}`, {
        points: formatNumber(magnitude),
        month: formatShortMonthName(addMonths(month, -1)),
      })}
    </AppText>
  );
}
