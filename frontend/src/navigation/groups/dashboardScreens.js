import { Stack } from '../Stack';

export const dashboardScreens = <Stack.Group />;
