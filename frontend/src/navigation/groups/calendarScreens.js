import { Stack } from '../Stack';

export const calendarScreens = <Stack.Group />;
