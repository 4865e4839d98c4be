import { randomUUID } from 'node:crypto';

import { buildCreate, buildDelete, buildUpdate } from 'frontend/src/domain/edits';

const VALID_FOLLOW_UP_DAYS = 30;
const INVALID_FOLLOW_UP_DAYS = 0;
// Long values make saves span partitions, and make records move between them.
const LONG_VALUE_LENGTH = 4900;
const IMPORT_CONTACT_COUNT = 8;

const generateValue = () => randomUUID();
const generateLongValue = () => generateValue().padEnd(LONG_VALUE_LENGTH, '.');

function buildContactCreate(fields) {
  return buildCreate('contact', {
    id: randomUUID(),
    name: generateValue(),
    type: 'client',
    followUpDays: VALID_FOLLOW_UP_DAYS,
    ...fields,
  });
}

function buildInteractionCreate(contactId) {
  const at = new Date().toISOString();
  return buildCreate('interaction', { id: randomUUID(), contactId, kind: 'call', at, text: generateValue() });
}

const NEW_CONTACT_ACTIONS = [
  () => [buildContactCreate()],
  () => [buildContactCreate({ followUpDays: INVALID_FOLLOW_UP_DAYS })],
  () =>
    Array.from({ length: IMPORT_CONTACT_COUNT }, () => buildContactCreate({ notes: generateLongValue() })),
];

const EXISTING_CONTACT_ACTIONS = [
  (id) => [buildUpdate('contact', id, { name: generateValue() })],
  (id) => [buildUpdate('contact', id, { phone: generateValue() })],
  (id) => [buildUpdate('contact', id, { notes: generateLongValue() })],
  (id) => [buildUpdate('contact', id, { name: generateValue(), notes: generateValue() })],
  (id) => [buildUpdate('contact', id, { phone: generateValue(), followUpDays: INVALID_FOLLOW_UP_DAYS })],
  (id) => [buildInteractionCreate(id)],
  (id) => [buildInteractionCreate(id), buildUpdate('contact', id, { notes: generateValue() })],
  (id) => [buildDelete('contact', id)],
];

/** Returns the edits of one save. It prefers the oldest of `contacts`, so that devices edit the same records. */
export function pickEdits(random, contacts) {
  const oldestContacts = contacts
    .toSorted((left, right) => left.createdAt.localeCompare(right.createdAt))
    .slice(0, 3);
  const contact = random.pickItem(random.pickBoolean(70) ? oldestContacts : contacts);
  const actions = contact ? [...NEW_CONTACT_ACTIONS, ...EXISTING_CONTACT_ACTIONS] : NEW_CONTACT_ACTIONS;
  return random.pickItem(actions)(contact?.id);
}

/** Returns the edits with which a user corrects the values that the server rejects. */
export function buildCorrections(contacts) {
  return contacts
    .filter((contact) => contact.followUpDays === INVALID_FOLLOW_UP_DAYS)
    .map((contact) => buildUpdate('contact', contact.id, { followUpDays: VALID_FOLLOW_UP_DAYS }));
}
