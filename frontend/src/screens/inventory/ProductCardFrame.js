import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '../../components';
import ProductTile from '../shared/ProductTile';

/** A card of the product list that opens `product`. Other props go to ListRow. */
export default function ProductCardFrame({ product, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<ProductTile product={product} />}
        title={product.name}
        onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
        style={styles.row}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
