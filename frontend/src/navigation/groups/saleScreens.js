import SaleDetailScreen from '../../screens/sales/SaleDetailScreen';
import SaleFormScreen from '../../screens/sales/SaleFormScreen';
import SalesScreen from '../../screens/sales/SalesScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const saleScreens = (
  <Stack.Group>
    <Stack.Screen name="Sales" component={SalesScreen} />
    <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
    <Stack.Screen name="SaleForm" component={SaleFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
