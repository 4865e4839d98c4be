import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, ChipGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { listRecords } from '../../domain/records';
import { ORDER_FORECAST_DAYS } from '../../domain/toOrder';
import { useRecords } from '../../hooks/useRecords';

const DEFAULT_FILTERS = ['all', 'expiring', 'toOrder'];

const hasArchivedProducts = (records) =>
  listRecords(records, 'product').some((product) => product.archivedAt);

/** The filter chips of the product list. */
export default function ProductFilter({ value, onChange }) {
  const { t } = useTranslation('inventory');
  const shouldOfferArchived = useRecords(hasArchivedProducts) || value === 'archived';
  const filters = shouldOfferArchived ? [...DEFAULT_FILTERS, 'archived'] : DEFAULT_FILTERS;

  return (
    <>
      <ChipGroup
        isScrollable
        label={t('filters.label')}
        options={filters.map((filter) => ({ value: filter, label: t(`filters.${filter}`) }))}
        value={value}
        onChange={onChange}
        style={styles.chips}
      />
      {value === 'toOrder' && (
        <AppText variant="caption" color="textSecondary" style={styles.explanation}>
          {t('order.explanation', { dayCount: ORDER_FORECAST_DAYS })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  chips: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  explanation: { marginHorizontal: spacing.xs, marginBottom: spacing.cardGap },
});
