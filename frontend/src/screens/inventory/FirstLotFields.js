import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormInput from '../../components/form/FormInput';
import { useToday } from '../../hooks/useToday';
import StepperCard from '../shared/StepperCard';
import ExpiryField from './ExpiryField';

/** The stock that a new product starts with. A blank quantity or 0 saves no lot, so it has no expiry. */
export default function FirstLotFields({ control }) {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const quantityText = useWatch({ control, name: 'firstLot.quantity' });

  return (
    <>
      <FormInput
        as={StepperCard}
        control={control}
        name="firstLot.quantity"
        label={t('productForm.firstLotQuantity')}
        min={0}
      />
      {Number(quantityText) !== 0 && (
        <FormInput as={ExpiryField} control={control} name="firstLot.expiresOn" minimumDate={today} />
      )}
    </>
  );
}
