import AdjustmentFormScreen from '../../screens/inventory/AdjustmentFormScreen';
import LotFormScreen from '../../screens/inventory/LotFormScreen';
import ProductDetailScreen from '../../screens/inventory/ProductDetailScreen';
import ProductFormScreen from '../../screens/inventory/ProductFormScreen';
import ProductsScreen from '../../screens/inventory/ProductsScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const inventoryScreens = (
  <Stack.Group>
    <Stack.Screen name="Products" component={ProductsScreen} />
    <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <Stack.Screen name="ProductForm" component={ProductFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="LotForm" component={LotFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
