import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMatches } from '../../../domain/chatActionDraft';
import { getRecord } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { capitalizeText } from '../../../utils/text';
import ProductPickerSheet from '../../shared/ProductPickerSheet';
import ProductTile from '../../shared/ProductTile';
import { useCreateAndSelect } from '../../shared/useCreateAndSelect';
import FieldRow from './FieldRow';
import MatchList from './MatchList';
import { MATCH_IMAGE_SIZE } from './MatchRow';
import UnmatchedName from './UnmatchedName';

/**
 * One line of a proposed sale, whose product the user picks unless exactly one matched.
 * @param {object} props.actionLine A SaleActionLine of backend/openapi.yaml.
 * @param {?object} props.line The sale line, once its product is known.
 */
export default function ProductMatchField({ actionLine, line, error, onChange, children }) {
  const { t } = useTranslation('assistant');
  const { formatCurrency } = useFormatters();
  const records = useRecords();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selectProduct = ({ id }) => onChange(id);
  const openProductForm = useCreateAndSelect({
    entity: 'product',
    routeName: 'ProductForm',
    onSelect: selectProduct,
  });
  const { productIds, productName, qty } = actionLine;
  const matches = listMatches(records, 'product', productIds);
  const product = getRecord(records, 'product', line?.productId);

  function getRowProps(match) {
    return {
      leading: <ProductTile product={match} size={MATCH_IMAGE_SIZE} />,
      subtitle: formatCurrency(match.price),
    };
  }

  return (
    <FieldRow
      label={t('action.line', { qty, name: product?.name ?? t('inventory:product') })}
      value={line && t('action.unitPrice', { amount: formatCurrency(line.unitPrice) })}
      placeholder={t(matches.length > 0 ? 'action.seeAll' : 'action.choose')}
      isEditable={matches.length !== 1 || matches[0] !== product}
      error={error}
      onPress={() => setIsPickerVisible(true)}
    >
      {!product && <MatchList matches={matches} getRowProps={getRowProps} onSelect={selectProduct} />}
      {!product && Boolean(productName) && (
        <UnmatchedName
          text={t('action.unmatchedProduct', { name: productName })}
          createLabel={t('common:productPicker.create')}
          onCreate={() => openProductForm({ name: capitalizeText(productName) })}
        />
      )}
      {children}
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('inventory:product')}
        selectedId={product?.id}
        onSelect={selectProduct}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldRow>
  );
}
