/** IconTile props for each kind of import and each exported table. */
export const APPEARANCE_BY_KIND = {
  contacts: { icon: 'people-outline', tone: 'blue' },
  products: { icon: 'cube-outline', tone: 'amber' },
  sales: { icon: 'receipt-outline', tone: 'teal' },
  partners: { icon: 'git-network-outline', tone: 'violet' },
  payments: { icon: 'cash-outline', tone: 'teal' },
  interactions: { icon: 'chatbubbles-outline', tone: 'orange' },
  calendar: { icon: 'calendar-outline', tone: 'blue' },
  consumption: { icon: 'cafe-outline', tone: 'red' },
  partnerPoints: { icon: 'star-outline', tone: 'violet' },
};

export const APPEARANCE_BY_STATUS = {
  new: { tone: 'teal' },
  updated: { icon: 'create-outline', tone: 'blue' },
  duplicate: { icon: 'copy-outline', tone: 'gray' },
  invalid: { icon: 'alert', tone: 'red' },
};
