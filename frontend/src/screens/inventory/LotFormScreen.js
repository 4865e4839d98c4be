import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { buildLotSchema } from '../../domain/validation/lotSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import FormScreen from '../shared/FormScreen';
import ProductField from '../shared/ProductField';
import StepperCard from '../shared/StepperCard';
import ExpiryField from './ExpiryField';
import ProductSummary from './ProductSummary';
import { useProductStock } from './useProductStock';

/** Route params: those of useRecordForm, and `draft: {productId}`. */
export default function LotFormScreen({ route }) {
  const { t } = useTranslation('inventory');
  const { localeTag } = useFormatters();
  const today = useToday();
  const { id, draft } = route.params ?? {};
  const isNew = !id;

  function getDefaultValues(lot) {
    if (!lot) {
      return { productId: draft?.productId ?? null, quantity: '1', expiresOn: '', receivedOn: today };
    }
    const { productId, quantity, expiresOn = null, receivedOn } = lot;
    return { productId, quantity: String(quantity), expiresOn, receivedOn };
  }

  const form = useRecordForm({
    entity: 'stockLot',
    schema: buildLotSchema({ localeTag, today, isNew }),
    getDefaultValues,
    getFeedback: () => ({ message: t(isNew ? 'lotForm.added' : 'lotForm.saved') }),
  });
  const { control } = form;
  const stock = useProductStock(useWatch({ control, name: 'productId' }));
  const oversoldHint = stock?.oversoldCount > 0 && t('lotForm.oversoldHint', { count: stock.oversoldCount });

  return (
    <FormScreen form={form} title={t(isNew ? 'addStock' : 'lot.edit')} submitLabel={t('lotForm.save')}>
      {isNew && <FormInput as={ProductField} control={control} name="productId" label={t('product')} />}
      {!isNew && stock && <ProductSummary stock={stock} />}
      <FormInput
        as={StepperCard}
        control={control}
        name="quantity"
        label={t('common:quantity')}
        hint={isNew ? oversoldHint : t('lotForm.quantityHint')}
      />
      <FormInput
        as={ExpiryField}
        control={control}
        name="expiresOn"
        minimumDate={isNew ? today : undefined}
      />
      <FormInput
        as={DateField}
        control={control}
        name="receivedOn"
        label={t('lotForm.receivedOn')}
        maximumDate={today}
      />
    </FormScreen>
  );
}
