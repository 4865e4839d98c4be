import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../../components';
import { searchProducts } from '../../domain/inventory';
import { getProductStock } from '../../domain/stock';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import ProductTile from './ProductTile';
import { useCreateAndSelect } from './useCreateAndSelect';

/**
 * Picks an active product, or creates one. Other props (`isVisible`, `title`, `selectedId`, `onClose`) go to
 * PickerSheet.
 * @param {(product: object) => void} props.onSelect
 */
export default function ProductPickerSheet({ onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatCurrency, formatNumber } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const openProductForm = useCreateAndSelect({ entity: 'product', routeName: 'ProductForm', onSelect });

  function getRowProps(product) {
    const unitCount = formatNumber(getProductStock(records, product, today).onHandCount);
    return {
      leading: <ProductTile product={product} />,
      title: product.name,
      subtitle: joinDetails([formatCurrency(product.price), t('inStock', { unitCount })]),
    };
  }

  return (
    <PickerSheet
      {...sheetProps}
      searchItems={(query) => searchProducts(records, { query })}
      getRowProps={getRowProps}
      onSelect={onSelect}
      searchPlaceholder={t('productPicker.search')}
      emptyState={{
        icon: 'cube-outline',
        title: t('productPicker.emptyTitle'),
        message: t('productPicker.emptyMessage'),
      }}
      createAction={{ label: t('productPicker.create'), onPress: (name) => openProductForm({ name }) }}
    />
  );
}
