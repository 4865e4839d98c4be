import DashboardScreen from '../../screens/dashboard/DashboardScreen';
import { Stack } from '../Stack';

export const dashboardScreens = (
  <Stack.Group>
    <Stack.Screen name="Dashboard" component={DashboardScreen} />
  </Stack.Group>
);
