import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Field, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { computeTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useScrollOnFocus } from '../../hooks/useScrollOnFocus';
import ProductTile from '../shared/ProductTile';
import LineInputs from './LineInputs';

/**
 * The line at `index` of the sale form.
 * @param {object} [props.line] The parsed line; absent while one of its fields is invalid.
 * @param {?{availableCount: number, hasShortage: boolean}} props.stockStatus Null when the sale uses no stock.
 * @param {Ref} [props.ref] See useScrollOnFocus.
 */
export default function LineCard({ control, index, product, line, stockStatus, onRemove, ref }) {
  const { t } = useTranslation('sales');
  const { formatCurrency } = useFormatters();
  const navigation = useNavigation();
  const cardRef = useScrollOnFocus(ref);
  const hasShortage = Boolean(stockStatus?.hasShortage);

  return (
    <Card ref={cardRef} isPadded={false} hasError={hasShortage}>
      <ListRow
        leading={<ProductTile product={product} />}
        title={product.name}
        trailing={line && formatCurrency(computeTotals([line]).amount)}
      >
        {stockStatus && (
          <Field
            hint={t('common:inStock', { unitCount: stockStatus.availableCount })}
            error={hasShortage && t('validation.onlyInStock', { limit: stockStatus.availableCount })}
          />
        )}
      </ListRow>
      <LineInputs control={control} index={index} productName={product.name} onRemove={onRemove} />
      {hasShortage && (
        <View style={styles.addStock}>
          <Divider />
          <Button
            variant="text"
            icon="add-circle-outline"
            label={t('form.addStock')}
            onPress={() => navigation.push('LotForm', { draft: { productId: product.id } })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addStock: { marginHorizontal: spacing.lg },
});
