/** The icon, tone and form route of each kind of agenda item. */
export const AGENDA_ENTITIES = {
  appointment: { icon: 'calendar-outline', tone: 'blue', routeName: 'AppointmentForm' },
  reminder: { icon: 'notifications-outline', tone: 'violet', routeName: 'ReminderForm' },
};
