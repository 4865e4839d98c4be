import { randomUUID } from 'node:crypto';

import { addDays, toInstant } from 'frontend/src/utils/dates';

import { getContactId } from './contacts';
import { PARTNERS } from './partners';

const INTERACTIONS = [
  { name: 'Ana Robles', dayOffset: -12, time: '18:10', kind: 'call', text: 'Loves the new flavor' },
  {
    name: 'Ana Robles',
    dayOffset: -70,
    time: '09:30',
    kind: 'note',
    text: 'Her sister may want to try the tea',
  },
  { name: 'Greg Tanaka', dayOffset: -19, time: '12:40', kind: 'message', text: 'Sent the smoothie recipes' },
  { name: 'Diana Kowalski', dayOffset: -32, time: '10:15', kind: 'visit', text: 'Left two tea samples' },
  {
    name: 'Sofía Lindqvist',
    dayOffset: -4,
    time: '17:00',
    kind: 'call',
    text: 'Wants to see the starter kit',
  },
  { name: 'Jamal Carter', dayOffset: -9, time: '13:20', kind: 'message' },
  ...PARTNERS.map(({ name, lastContactDaysAgo }) => ({
    name,
    dayOffset: -lastContactDaysAgo,
    time: '11:00',
    kind: 'call',
    text: 'Went over this month’s goal',
  })),
];

const APPOINTMENTS = [
  { name: 'Ana Robles', dayOffset: -39, time: '10:00', title: 'Wellness check', status: 'done' },
  { name: 'Tom Brennan', dayOffset: -5, time: '15:00', title: 'First consultation', status: 'done' },
  { name: 'Jamal Carter', dayOffset: -2, time: '09:30', title: 'Coffee and samples', status: 'cancelled' },
  { name: 'Carmen Villaseñor', dayOffset: 0, time: '16:30', title: 'Product demo', status: 'scheduled' },
  { dayOffset: 0, time: '19:00', title: 'Team meeting', status: 'scheduled' },
  {
    name: 'Sofía Lindqvist',
    dayOffset: 2,
    time: '11:00',
    title: 'Starter kit walkthrough',
    status: 'scheduled',
  },
  { name: 'Lucía Herrera', dayOffset: 6, time: '17:30', title: 'Tasting party', status: 'scheduled' },
];

const REMINDERS = [
  { name: 'Beatriz Salgado', dayOffset: -1, time: '17:00', text: 'Ask about the balance', status: 'open' },
  { name: 'Andrés Quiroga', dayOffset: 0, time: '09:00', text: 'Send price list', status: 'done' },
  { dayOffset: 0, time: '12:00', text: 'Place my order', status: 'open' },
  { name: 'April Whitfield', dayOffset: 9, time: '09:00', text: 'Wish her a happy birthday', status: 'open' },
];

function buildTimedRecords(entries, instantField, today) {
  return entries.map(({ name, dayOffset, time, ...fields }) => ({
    id: randomUUID(),
    contactId: name && getContactId(name),
    [instantField]: toInstant(addDays(today, dayOffset), time),
    ...fields,
  }));
}

export function buildActivity(today) {
  return {
    interactions: buildTimedRecords(INTERACTIONS, 'at', today),
    appointments: buildTimedRecords(APPOINTMENTS, 'startsAt', today),
    reminders: buildTimedRecords(REMINDERS, 'dueAt', today),
  };
}
