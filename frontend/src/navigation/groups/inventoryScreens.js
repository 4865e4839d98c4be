import { Stack } from '../Stack';

export const inventoryScreens = <Stack.Group />;
