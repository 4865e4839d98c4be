import { Stack } from '../Stack';

export const teamScreens = <Stack.Group />;
