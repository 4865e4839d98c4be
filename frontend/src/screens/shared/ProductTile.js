import { IconTile } from '../../components';
import { usePhotoSource } from '../../hooks/usePhotoSource';

/** Other props go to IconTile. */
export default function ProductTile({ product, ...tileProps }) {
  const source = usePhotoSource(product?.photoId);
  return <IconTile icon="cube-outline" seed={product?.id} source={source} {...tileProps} />;
}
