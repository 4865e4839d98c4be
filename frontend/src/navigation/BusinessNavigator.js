import ContactActionsProvider from '../screens/contactActions/ContactActionsProvider';
import { calendarScreens } from './groups/calendarScreens';
import { consumptionScreens } from './groups/consumptionScreens';
import { contactScreens } from './groups/contactScreens';
import { dashboardScreens } from './groups/dashboardScreens';
import { importExportScreens } from './groups/importExportScreens';
import { inventoryScreens } from './groups/inventoryScreens';
import { messageScreens } from './groups/messageScreens';
import { paymentScreens } from './groups/paymentScreens';
import { saleScreens } from './groups/saleScreens';
import { settingsScreens } from './groups/settingsScreens';
import { teamScreens } from './groups/teamScreens';
import MainTabs from './MainTabs';
import { Stack } from './Stack';
import StackNavigator from './StackNavigator';

/** Every screen of an open business. */
export default function BusinessNavigator() {
  return (
    <ContactActionsProvider>
      <StackNavigator>
        <Stack.Screen name="Main" component={MainTabs} />
        {calendarScreens}
        {consumptionScreens}
        {contactScreens}
        {dashboardScreens}
        {importExportScreens}
        {inventoryScreens}
        {messageScreens}
        {paymentScreens}
        {saleScreens}
        {settingsScreens}
        {teamScreens}
      </StackNavigator>
    </ContactActionsProvider>
  );
}
