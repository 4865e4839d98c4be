import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components';
import { spacing } from '../../constants/theme';
import { PARTNER_CHECK_IN_DAYS } from '../../domain/lastContact';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonths, getMonth } from '../../utils/dates';

const BADGE_PROPS_BY_REASON = {
  noContact: { icon: 'time-outline', tone: 'amber' },
  noPoints: { icon: 'alert-circle-outline', tone: 'red' },
  pointsDown: { icon: 'trending-down', tone: 'red' },
};

/** A badge for each of a TeamMember's `supportReasons`. */
export default function SupportReasons({ reasons }) {
  const { t } = useTranslation('team');
  const { formatMonthName } = useFormatters();
  const today = useToday();
  const lastMonthName = formatMonthName(addMonths(getMonth(today), -1));

  return reasons.map((reason) => (
    <Badge
      key={reason}
      {...BADGE_PROPS_BY_REASON[reason]}
      label={t(`supportReasons.${reason}`, { dayCount: PARTNER_CHECK_IN_DAYS, month: lastMonthName })}
      style={styles.badge}
    />
  ));
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
