import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import ChatScreen from '../screens/assistant/ChatScreen';
import ContactsScreen from '../screens/contacts/ContactsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import MyDayScreen from '../screens/myDay/MyDayScreen';
import MainTabBar from './MainTabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator();

export default function MainTabs() {
  useNotificationTaps();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      <Tab.Screen name="MyDay" component={MyDayScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
