export default {
  list: {
    conjunction: '{{others}} and {{last}}',
    more: '{{moreCount}} more',
  },
  dailySummary: {
    title_one: '{{count}} person to contact today',
    title_other: '{{count}} people to contact today',
    body: 'Open My Day to see who’s first.',
    restockBody: 'Time to restock: {{names}}.',
  },
  openApp: {
    title: 'Keep your reminders coming',
    body: 'Open HolaDía so it can plan your next two weeks.',
  },
  expiry: {
    title_one: 'A lot expires soon',
    title_other: '{{count}} lots expire soon',
    body_one: '{{names}}: {{count}} unit expires {{relativeDay}}.',
    body_other: '{{names}}: {{count}} units expire {{relativeDay}}.',
  },
  clientRestock: {
    title: 'Restock due',
    body_one: '{{names}} is running out of {{products}}.',
    body_other: '{{names}} are running out of their products.',
  },
  ownRestock: {
    title: 'Time to restock for yourself',
    body: 'You’re running out of {{products}}.',
  },
  reminder: {
    title: 'Reminder',
    contactTitle: 'Reminder · {{name}}',
  },
  appointment: {
    title: 'Appointment at {{time}}',
    contactTitle: 'Appointment at {{time}} with {{name}}',
  },
};
