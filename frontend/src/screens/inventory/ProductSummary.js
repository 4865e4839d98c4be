import { ListRow, RowGroup } from '../../components';
import ProductTile from '../shared/ProductTile';
import { useUnitText } from '../shared/useUnitText';

/** Names the product of a form in which it cannot be changed. */
export default function ProductSummary({ stock: { product, onHandCount } }) {
  const getUnitText = useUnitText();

  return (
    <RowGroup>
      <ListRow
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={getUnitText('common:inStock', onHandCount)}
      />
    </RowGroup>
  );
}
