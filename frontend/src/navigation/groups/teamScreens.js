import PartnerPointsFormScreen from '../../screens/team/PartnerPointsFormScreen';
import TeamPointsScreen from '../../screens/team/TeamPointsScreen';
import TeamScreen from '../../screens/team/TeamScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const teamScreens = (
  <Stack.Group>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="TeamPoints" component={TeamPointsScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PartnerPointsForm" component={PartnerPointsFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
