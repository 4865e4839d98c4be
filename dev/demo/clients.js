/**
 * Each client repeats `order` (units by key of PRODUCTS) about monthly, `orderCount` times. An order lasts
 * 30 days, so `lastOrderDaysAgo` decides the My Day reason: 27 to 30 is due and more is overdue.
 */
export const CLIENTS = [
  {
    name: 'Ana Robles',
    order: { shake: 2, tea: 1 },
    lastOrderDaysAgo: 32,
    orderCount: 6,
    unpaidAmount: '20',
    notes: 'Prefers WhatsApp. Training for a 10K.',
  },
  { name: 'Greg Tanaka', order: { aloe: 2, tea: 1 }, lastOrderDaysAgo: 28, orderCount: 6 },
  // The gift set has no restock date, which makes this a cold client.
  { name: 'Helen Okafor', order: { giftSet: 2 }, lastOrderDaysAgo: 52, orderCount: 1 },
  { name: 'Nina Castellanos', order: { shake: 2 }, lastOrderDaysAgo: 0, orderCount: 3 },
  { name: 'April Whitfield', order: { shake: 2, collagen: 1, tea: 1 }, lastOrderDaysAgo: 1, orderCount: 7 },
  { name: 'Marcus Bell', order: { shake: 4, bars: 2 }, lastOrderDaysAgo: 2, orderCount: 7 },
  { name: 'María Fuentes', order: { collagen: 2, omega: 1 }, lastOrderDaysAgo: 3, orderCount: 5 },
  { name: 'Priya Raman', order: { aloe: 2, omega: 2 }, lastOrderDaysAgo: 4, orderCount: 7 },
  {
    name: 'Tom Brennan',
    order: { shake: 2, bottle: 1 },
    lastOrderDaysAgo: 5,
    orderCount: 1,
    unpaidAmount: '93',
  },
  { name: 'Lucía Herrera', order: { shake: 4, tea: 1, omega: 1 }, lastOrderDaysAgo: 6, orderCount: 7 },
  { name: 'Domingo Paredes', order: { aloe: 2, shake: 2 }, lastOrderDaysAgo: 8, orderCount: 7 },
  { name: 'Joyce Kim', order: { collagen: 1, tea: 1 }, lastOrderDaysAgo: 9, orderCount: 4 },
  { name: 'Óscar Medina', order: { shake: 4, omega: 1 }, lastOrderDaysAgo: 11, orderCount: 6 },
  {
    name: 'Beatriz Salgado',
    order: { shake: 2, collagen: 1 },
    lastOrderDaysAgo: 12,
    orderCount: 6,
    unpaidAmount: '75',
    notes: 'Pays on the 1st and the 15th.',
  },
  { name: 'Frank Delgado', order: { omega: 2, bars: 2 }, lastOrderDaysAgo: 14, orderCount: 6 },
  { name: 'María Ibarra', order: { shake: 2, aloe: 2, tea: 1 }, lastOrderDaysAgo: 15, orderCount: 6 },
  { name: 'Ruth Abernathy', order: { collagen: 2 }, lastOrderDaysAgo: 17, orderCount: 3 },
  { name: 'Samuel Ortega', order: { shake: 4, bars: 4 }, lastOrderDaysAgo: 18, orderCount: 6 },
  { name: 'Camila Duarte', order: { shake: 2, omega: 1, tea: 1 }, lastOrderDaysAgo: 19, orderCount: 2 },
  { name: 'Irene Novak', order: { aloe: 4 }, lastOrderDaysAgo: 20, orderCount: 6 },
  { name: 'Valeria Montes', order: { shake: 4, collagen: 1 }, lastOrderDaysAgo: 21, orderCount: 4 },
  { name: 'Kevin O’Neill', order: { shake: 2, bars: 2, omega: 1 }, lastOrderDaysAgo: 22, orderCount: 6 },
  { name: 'Elena Vargas', order: { collagen: 1, aloe: 2, tea: 1 }, lastOrderDaysAgo: 23, orderCount: 6 },
  { name: 'Yolanda Reyes', order: { shake: 6, tea: 2, omega: 2 }, lastOrderDaysAgo: 24, orderCount: 2 },
  { name: 'Paul Lindgren', order: { shake: 4, aloe: 2 }, lastOrderDaysAgo: 25, orderCount: 1 },
];
