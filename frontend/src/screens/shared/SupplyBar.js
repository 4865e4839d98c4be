import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '../../components';
import { spacing } from '../../constants/theme';
import { useBusiness } from '../../hooks/useBusiness';

// An empty bar keeps a dot of its color.
const MIN_PROGRESS = 0.02;

const OVERDUE_COLORS = { text: 'red', fill: 'red', track: 'redTint' };
const DUE_COLORS = { text: 'amber', fill: 'amber', track: 'amberTint' };
const DEFAULT_COLORS = { text: 'textSecondary', fill: 'teal', track: 'divider' };

function describeDaysLeft(daysLeft, t) {
  if (daysLeft < 0) {
    return t('supply.ranOut', { count: -daysLeft });
  }
  return daysLeft === 0 ? t('supply.runsOutToday') : t('supply.daysLeft', { count: daysLeft });
}

function selectColors(daysLeft, restockLeadDays) {
  if (daysLeft < 0) {
    return OVERDUE_COLORS;
  }
  return daysLeft <= restockLeadDays ? DUE_COLORS : DEFAULT_COLORS;
}

/**
 * How much of a supply is left, in days and as a bar.
 * @param {import('../../domain/restock').SupplyStatus} props.supply
 * @param {string} [props.caption] Shown in place of the product's name.
 */
export default function SupplyBar({ supply, caption }) {
  const { t } = useTranslation('consumption');
  const { restockLeadDays } = useBusiness();
  const { product, daysLeft, remainingRatio } = supply;
  const colors = selectColors(daysLeft, restockLeadDays);

  return (
    <View style={styles.container}>
      <View accessible style={styles.texts}>
        <AppText variant={caption ? 'labelStrong' : 'cardTitle'} numberOfLines={2} style={styles.title}>
          {caption ?? product.name}
        </AppText>
        <AppText variant={colors === DEFAULT_COLORS ? 'caption' : 'captionStrong'} color={colors.text}>
          {describeDaysLeft(daysLeft, t)}
        </AppText>
      </View>
      <ProgressBar
        progress={Math.max(remainingRatio, MIN_PROGRESS)}
        label={t('supply.label', { name: product.name })}
        color={colors.fill}
        trackColor={colors.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
