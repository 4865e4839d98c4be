import MessageSettingsScreen from '../../screens/messages/MessageSettingsScreen';
import MessageTemplateFormScreen from '../../screens/messages/MessageTemplateFormScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const messageScreens = (
  <Stack.Group>
    <Stack.Screen name="MessageSettings" component={MessageSettingsScreen} />
    <Stack.Screen name="MessageTemplateForm" component={MessageTemplateFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
