import AppointmentFormScreen from '../../screens/calendar/AppointmentFormScreen';
import CalendarScreen from '../../screens/calendar/CalendarScreen';
import ReminderFormScreen from '../../screens/calendar/ReminderFormScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ReminderForm" component={ReminderFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
