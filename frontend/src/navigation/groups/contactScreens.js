import { Stack } from '../Stack';

export const contactScreens = <Stack.Group />;
