import PaymentFormScreen from '../../screens/payments/PaymentFormScreen';
import ReceivablesScreen from '../../screens/payments/ReceivablesScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const paymentScreens = (
  <Stack.Group>
    <Stack.Screen name="Receivables" component={ReceivablesScreen} />
    <Stack.Screen name="PaymentForm" component={PaymentFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
