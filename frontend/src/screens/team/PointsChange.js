import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonths, getMonth } from '../../utils/dates';
import { isNegativeDecimal, isPositiveDecimal, subtractDecimals } from '../../utils/decimal';

/** A decrease has the error color only once the month is complete, because points are still being added. */
function classifyChange(change, isMonthComplete) {
  if (isPositiveDecimal(change)) {
    return { textKey: 'member.increase', points: change, color: 'success' };
  }
  if (isNegativeDecimal(change)) {
    const color = isMonthComplete ? 'error' : 'textSecondary';
    return { textKey: 'member.decrease', points: subtractDecimals(0, change), color };
  }
  return { textKey: 'member.noChange', points: change, color: 'textSecondary' };
}

/** The change in a TeamMember's points from the month before `month`, or those points until `month` has its own. */
export default function PointsChange({ member: { pointsChange, previousPoints }, month, style }) {
  const { t } = useTranslation('team');
  const { formatNumber, formatShortMonthName } = useFormatters();
  const today = useToday();

  if (previousPoints === null) {
    return null;
  }
  const { textKey, points, color } =
    pointsChange === null
      ? { textKey: 'teamPoints.previousPoints', points: previousPoints, color: 'textSecondary' }
      : classifyChange(pointsChange, month < getMonth(today));
  return (
    <AppText variant="caption" color={color} style={style}>
      {t(textKey, {
        points: formatNumber(points),
        month: formatShortMonthName(addMonths(month, -1)),
      })}
    </AppText>
  );
}
