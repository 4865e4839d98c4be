import SessionRenewalCodeScreen from '../../screens/auth/SessionRenewalCodeScreen';
import SessionRenewalScreen from '../../screens/auth/SessionRenewalScreen';
import BusinessFormScreen from '../../screens/settings/BusinessFormScreen';
import DeleteBusinessScreen from '../../screens/settings/DeleteBusinessScreen';
import InviteFormScreen from '../../screens/settings/InviteFormScreen';
import MembersScreen from '../../screens/settings/MembersScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import SyncStatusScreen from '../../screens/sync/SyncStatusScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BusinessForm" component={BusinessFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteForm" component={InviteFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="DeleteBusiness" component={DeleteBusinessScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="SessionRenewal" component={SessionRenewalScreen} />
    <Stack.Screen name="SessionRenewalCode" component={SessionRenewalCodeScreen} />
  </Stack.Group>
);
