import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile, TileRow } from '../../components';
import { spacing } from '../../constants/theme';
import { findLotToCount, findNextSellableLot } from '../../domain/stock';
import ProductFigures from './ProductFigures';
import StockNotices from './StockNotices';
import { useStockActions } from './useStockActions';

/** The part of Product detail above the lots. */
export default function ProductOverview({ stock }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { buildAddStockAction, buildCountAction, buildRemovalAction } = useStockActions();
  const { product } = stock;
  const saleDraft = { lines: [{ productId: product.id, qty: 1 }] };

  return (
    <View style={styles.container}>
      <TileRow style={styles.actions}>
        <ActionTile {...buildAddStockAction(product.id)} />
        <ActionTile
          icon="bag-add-outline"
          label={t('detail.newSale')}
          isDisabled={Boolean(product.archivedAt)}
          onPress={() => navigation.navigate('SaleForm', { draft: saleDraft })}
        />
        <ActionTile {...buildCountAction(findLotToCount(stock))} />
        <ActionTile {...buildRemovalAction(findNextSellableLot(stock))} />
      </TileRow>
      <StockNotices stock={stock} />
      <ProductFigures product={product} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.cardGap },
  actions: { marginBottom: spacing.xs },
});
