import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../utils/text';
import ProductTile from '../shared/ProductTile';
import { useUnitText } from '../shared/useUnitText';

/** One record of the consumption history. It opens the form that edits or deletes it. */
function IntakeRow({ consumption: { id, productId, qty, date } }) {
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const product = useRecord('product', productId);
  const getUnitText = useUnitText();

  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={product?.name}
      subtitle={joinDetails([formatShortDate(date), getUnitText('unitCount', qty)])}
      chevron="forward"
      onPress={() => navigation.navigate('ConsumptionForm', { id })}
    />
  );
}

export default memo(IntakeRow);
