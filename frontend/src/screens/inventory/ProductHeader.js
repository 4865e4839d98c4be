import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, HeaderTile, HeaderTileRow, HeaderTitle, ScreenHeader } from '../../components';
import { radii } from '../../constants/theme';
import { countSoldUnits } from '../../domain/inventory';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import ProductTile from '../shared/ProductTile';
import ProductMenu from './ProductMenu';

const TILE_SIZE = 60;

/** The header of Product detail, with its figures and menu. */
export default function ProductHeader({ stock: { product, onHandCount, nextExpiry } }) {
  const { t } = useTranslation('inventory');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const soldCount = useRecords((records) => countSoldUnits(records, product.id));
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions = [
    {
      icon: 'create-outline',
      label: t('productForm.editTitle'),
      onPress: () => navigation.navigate('ProductForm', { id: product.id }),
    },
    { icon: 'ellipsis-horizontal', label: t('common:moreActions'), onPress: () => setIsMenuVisible(true) },
  ];

  function describeNextExpiry() {
    if (!nextExpiry) {
      return t('none');
    }
    const count = nextExpiry.daysToExpiry;
    return count === 0 ? t('common:today') : t('common:dayCount', { count });
  }

  // Dark tints are translucent, so the tile needs a surface between it and the header.
  const tile = (
    <Card isPadded={false} style={styles.tile}>
      <ProductTile product={product} size={TILE_SIZE} />
    </Card>
  );

  return (
    <>
      <ScreenHeader onBack={navigation.goBack} actions={actions}>
        <HeaderTitle leading={tile} title={product.name} subtitle={product.sku} />
        <HeaderTileRow>
          <HeaderTile label={t('detail.inStock')} value={formatNumber(onHandCount)} />
          <HeaderTile label={t('detail.sold')} value={formatNumber(soldCount)} />
          <HeaderTile label={t('detail.nextExpiry')} value={describeNextExpiry()} />
        </HeaderTileRow>
      </ScreenHeader>
      <ProductMenu isVisible={isMenuVisible} product={product} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile },
});
