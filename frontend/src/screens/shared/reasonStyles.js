/** The icon and tone of each of MESSAGE_REASONS. */
export const REASON_STYLES = {
  appointmentToday: { icon: 'calendar', tone: 'blue' },
  restockOverdue: { icon: 'alert-circle', tone: 'red' },
  restockDue: { icon: 'refresh-circle', tone: 'amber' },
  prospectFollowUp: { icon: 'person-add', tone: 'violet' },
  partnerCheckIn: { icon: 'people', tone: 'teal' },
  coldClient: { icon: 'snow', tone: 'gray' },
  unpaidBalance: { icon: 'cash', tone: 'orange' },
};
