import ContactDetailScreen from '../../screens/contacts/ContactDetailScreen';
import ContactFormScreen from '../../screens/contacts/ContactFormScreen';
import InteractionFormScreen from '../../screens/contacts/InteractionFormScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const contactScreens = (
  <Stack.Group>
    <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
    <Stack.Screen name="ContactForm" component={ContactFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="InteractionForm" component={InteractionFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
