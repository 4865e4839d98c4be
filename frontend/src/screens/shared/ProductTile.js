import { IconTile } from '../../components';

/** Other props go to IconTile. */
export default function ProductTile({ product, ...tileProps }) {
  return <IconTile icon="cube-outline" seed={product?.id} {...tileProps} />;
}
