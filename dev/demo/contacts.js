import { randomUUID } from 'node:crypto';

import { addMonths, countDaysBetween, countDaysInMonth, getMonth } from 'frontend/src/utils/dates';

import { CLIENTS } from './clients';
import { PARTNERS } from './partners';

const PROSPECTS = [
  { name: 'Diana Kowalski', notes: 'Met at the farmers market. Asked about energy and sleep.' },
  { name: 'Andrés Quiroga', notes: 'Referred by Marcus. Runs a boxing gym.', followUpDays: 7 },
  { name: 'Sofía Lindqvist', notes: 'Curious about joining the team.', followUpDays: 14 },
  { name: 'Jamal Carter' },
];

const PEOPLE = [
  ...CLIENTS.map((client) => ({ ...client, type: 'client' })),
  ...PROSPECTS.map((prospect) => ({ ...prospect, type: 'prospect' })),
  ...PARTNERS.map((partner) => ({ ...partner, type: 'partner' })),
];

const CONTACT_ID_BY_NAME = new Map(PEOPLE.map(({ name }) => [name, randomUUID()]));

export function getContactId(name) {
  if (!CONTACT_ID_BY_NAME.has(name)) {
    throw new Error(`name must belong to a demo contact, got "${name}"`);
  }
  return CONTACT_ID_BY_NAME.get(name);
}

export function buildContacts() {
  return PEOPLE.map(({ name, type, notes, rank, sponsorName, followUpDays = 30 }, index) => ({
    id: getContactId(name),
    name,
    type,
    // 555-0100 to 555-0199 are reserved for fictional use.
    phone: `(512) 555-0${110 + index}`,
    followUpDays,
    notes,
    rank,
    sponsorId: sponsorName && getContactId(sponsorName),
  }));
}

export function buildPartnerPoints(today) {
  const currentMonth = getMonth(today);
  const elapsedFraction =
    (countDaysBetween(`${currentMonth}-01`, today) + 1) / countDaysInMonth(currentMonth);

  return PARTNERS.flatMap(({ name, monthlyPoints }) =>
    monthlyPoints.toReversed().map((points, monthsAgo) => ({
      id: randomUUID(),
      contactId: getContactId(name),
      month: addMonths(currentMonth, -monthsAgo),
      points: String(monthsAgo === 0 ? Math.round(points * elapsedFraction) : points),
    })),
  );
}
