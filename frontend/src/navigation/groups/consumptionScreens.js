import { Stack } from '../Stack';

export const consumptionScreens = <Stack.Group />;
