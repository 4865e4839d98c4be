import { useTranslation } from 'react-i18next';

import FormScreen from '../shared/FormScreen';
import FirstLotFields from './FirstLotFields';
import ProductFields from './ProductFields';
import { useProductForm } from './useProductForm';

/** Route params: those of useRecordForm, and `draft: {name}`. */
export default function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation('inventory');
  const form = useProductForm(route.params);
  const { control, original } = form;
  // A lot form under this screen adds the first stock itself. Asking here too would record it twice.
  const isLotFormOpen = navigation.getState().routes.some(({ name }) => name === 'LotForm');

  return (
    <FormScreen
      form={form}
      title={t(original ? 'productForm.editTitle' : 'productForm.newTitle')}
      submitLabel={t('productForm.save')}
    >
      <ProductFields form={form} />
      {!original && !isLotFormOpen && <FirstLotFields control={control} />}
    </FormScreen>
  );
}
