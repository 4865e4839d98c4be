import { Stack } from '../Stack';

export const messageScreens = <Stack.Group />;
