import { Stack } from '../Stack';

export const saleScreens = <Stack.Group />;
