import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../utils/text';
import ProductTile from '../shared/ProductTile';

/** One record of the consumption history. It opens the form that edits or deletes it. */
function IntakeRow({ consumption: { id, productId, qty, date } }) {
  const { t } = useTranslation('inventory');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const product = useRecord('product', productId);

  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={product?.name}
      subtitle={joinDetails([formatShortDate(date), t('unitCount', { count: qty })])}
      chevron="forward"
      onPress={() => navigation.navigate('ConsumptionForm', { id })}
    />
  );
}

export default memo(IntakeRow);
