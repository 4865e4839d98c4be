import { Stack } from '../Stack';

export const paymentScreens = <Stack.Group />;
