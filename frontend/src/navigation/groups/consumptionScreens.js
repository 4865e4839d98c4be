import ConsumptionFormScreen from '../../screens/consumption/ConsumptionFormScreen';
import ConsumptionScreen from '../../screens/consumption/ConsumptionScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const consumptionScreens = (
  <Stack.Group>
    <Stack.Screen name="Consumption" component={ConsumptionScreen} />
    <Stack.Screen name="ConsumptionForm" component={ConsumptionFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
