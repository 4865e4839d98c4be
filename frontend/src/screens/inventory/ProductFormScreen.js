import { useTranslation } from 'react-i18next';

import { Field } from '../../components';
import FormInput from '../../components/form/FormInput';
import { useToday } from '../../hooks/useToday';
import FormScreen from '../shared/FormScreen';
import StepperCard from '../shared/StepperCard';
import ExpiryField from './ExpiryField';
import ProductFields from './ProductFields';
import { useProductForm } from './useProductForm';

/** Route params: those of useRecordForm, and `draft: {name}`. */
export default function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const form = useProductForm(route.params);
  const { control, original } = form;
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  // A lot form under this screen adds the first stock itself. Asking here too would record it twice.
  const isLotFormOpen = navigation.getState().routes.some(({ name }) => name === 'LotForm');

  return (
    <FormScreen
      form={form}
      title={t(original ? 'productForm.editTitle' : 'productForm.newTitle')}
      submitLabel={t('productForm.save')}
      summary={hasErrors && <Field error={t('sales:form.notSaved')} />}
    >
      <ProductFields form={form} />
      {!original && !isLotFormOpen && (
        <>
          <FormInput
            as={StepperCard}
            control={control}
            name="firstLot.quantity"
            label={t('productForm.firstLotQuantity')}
            min={0}
          />
          <FormInput as={ExpiryField} control={control} name="firstLot.expiresOn" minimumDate={today} />
        </>
      )}
    </FormScreen>
  );
}
