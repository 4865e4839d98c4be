import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components';
import ProductTile from '../../shared/ProductTile';
import StockBadges from '../../shared/StockBadges';

/**
 * A row that opens the product of `stock`. Other props go to ListRow.
 * @param {import('../../../domain/stock').ProductStock} props.stock
 */
export default function StockRow({ stock, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<ProductTile product={stock.product} />}
      onPress={() => navigation.navigate('ProductDetail', { id: stock.product.id })}
      {...rowProps}
    >
      <StockBadges stock={stock} />
    </ListRow>
  );
}
