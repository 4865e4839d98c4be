import { Stack } from '../Stack';

export const settingsScreens = <Stack.Group />;
