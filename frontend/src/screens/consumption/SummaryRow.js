import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow } from '../../components';
import { sizes, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import ProductTile from '../shared/ProductTile';
import SupplyBar from '../shared/SupplyBar';

/** @param {import('../../domain/consumption').ConsumptionSummary} props.summary */
function SummaryRow({ summary: { product, usedCount, lastIntakeDate, supply } }) {
  const { t } = useTranslation('consumption');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      <ListRow
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={t('usedCount', { count: usedCount })}
        onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
        action={
          <IconButton
            variant="tinted"
            icon="add"
            label={t('logUseOf', { name: product.name })}
            onPress={() => navigation.navigate('ConsumptionForm', { draft: { productId: product.id } })}
            style={styles.logButton}
          />
        }
        style={styles.row}
      >
        <AppText variant="caption" color="textSecondary">
          {t('lastIntake', { date: formatShortDate(lastIntakeDate) })}
        </AppText>
      </ListRow>
      <View style={styles.supply}>
        {supply ? (
          <SupplyBar
            supply={supply}
            caption={t('restockOn', { date: formatShortDate(supply.restockDate) })}
          />
        ) : (
          <AppText variant="label" color="textSecondary">
            {t('noRestockDate')}
          </AppText>
        )}
      </View>
    </>
  );
}

export default memo(SummaryRow);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg },
  logButton: { marginEnd: 6 },
  // Starts under the row's title, like the divider.
  supply: {
    paddingStart: spacing.lg + sizes.avatar + spacing.md,
    paddingEnd: spacing.lg,
    paddingBottom: spacing.lg + spacing.xs,
  },
});
