/** Decides which stored contact, if any, each person in a file is. */
import { weakMapMemoize } from 'reselect';

import { groupBy } from '../../utils/collections';
import { normalizePhone } from '../../utils/phone';
import { sortByName } from '../ordering';
import { getBusiness, getRecord, listRecords } from '../records';
import { buildNameKey, listNamePrefixes } from './nameKey';

/**
 * @typedef {object} MatchQuestion A match that the user should confirm.
 * @property {string} key The person's key in `decisions`.
 * @property {string} name
 * @property {string | null} phone
 * @property {object[]} candidates The stored contacts with that phone, or a name that starts with `name`.
 * @property {string | null} selectedId Null when the person is added as a new contact.
 */

const MAX_CANDIDATE_COUNT = 10;

const joinKey = (...parts) => parts.join('\n');
const getFullKey = ({ nameKey, phone, notes }) => joinKey(nameKey, phone, notes);
const getNameAndPhoneKey = ({ nameKey, phone }) => joinKey(nameKey, phone);
const getPhone = ({ phone }) => phone;
const getName = ({ nameKey }) => nameKey;
const getNameIfNoPhone = ({ nameKey, phone }) => (phone ? null : nameKey);

// Strongest first. A name alone never matches when both sides have a phone.
const MATCH_RULES = [
  { getPersonKey: getFullKey, getContactKey: getFullKey, isExact: true },
  { getPersonKey: getNameAndPhoneKey, getContactKey: getNameAndPhoneKey, isExact: true },
  { getPersonKey: getPhone, getContactKey: getPhone, isExact: false },
  { getPersonKey: getNameIfNoPhone, getContactKey: getName, isExact: false },
  { getPersonKey: getName, getContactKey: getNameIfNoPhone, isExact: false },
];

/** Rows whose people have the same `key` are about one person. */
export function buildPerson({ name, phone, notes = null, externalId = null }) {
  const nameKey = buildNameKey(name);
  const discriminator = phone ?? externalId ?? notes;
  return { key: joinKey(nameKey, discriminator), name, nameKey, phone, notes, hasOnlyName: !discriminator };
}

const describeContact = weakMapMemoize((contact, countryCode) => {
  const phone = contact.phone ? normalizePhone(contact.phone, countryCode) : null;
  return { ...buildPerson({ name: contact.name, phone, notes: contact.notes }), contact };
});

/** Matches one to one: a contact that one person has matched is not offered to another. */
function applyMatchRules(people, storedPeople) {
  const contactsByKey = new Map();
  const unmatchedStoredPeople = new Set(storedPeople);
  for (const { getPersonKey, getContactKey, isExact } of MATCH_RULES) {
    const groups = groupBy([...unmatchedStoredPeople].filter(getContactKey), getContactKey);
    for (const person of people.filter(({ key }) => !contactsByKey.has(key))) {
      const group = groups.get(getPersonKey(person)) ?? [];
      if (group.length === 1 || (isExact && group.length > 1)) {
        const storedPerson = group.pop();
        unmatchedStoredPeople.delete(storedPerson);
        contactsByKey.set(person.key, storedPerson.contact);
      }
    }
  }
  return contactsByKey;
}

/** Returns a function that lists those of `people` whose name starts with the words of a person's name. */
function createPrefixFinder(people) {
  const entries = people.flatMap((person) =>
    listNamePrefixes(person.nameKey).map((prefix) => ({ prefix, person })),
  );
  const entriesByPrefix = groupBy(entries, ({ prefix }) => prefix);
  return ({ nameKey }) =>
    (entriesByPrefix.get(nameKey) ?? []).slice(0, MAX_CANDIDATE_COUNT).map(({ person }) => person);
}

/** Extends `matchedContacts`: a bare 'Greg' matches 'Greg Tanaka' when neither side has another Greg. */
function addPrefixMatches(matchedContacts, people, findStoredByPrefix) {
  const findPeopleByPrefix = createPrefixFinder(people);
  const assignedContacts = new Set(matchedContacts.values());
  for (const person of people.filter(({ key, hasOnlyName }) => hasOnlyName && !matchedContacts.has(key))) {
    const contacts = findStoredByPrefix(person).map(({ contact }) => contact);
    const isUnique = contacts.length === 1 && findPeopleByPrefix(person).length === 1;
    if (isUnique && !assignedContacts.has(contacts[0])) {
      matchedContacts.set(person.key, contacts[0]);
    }
  }
}

/**
 * A file often gives a person's phone on only some of their rows. Maps the key of each unmatched person who
 * has only a name to the key of the one other person in the file with that name.
 */
function findKeyAliases(people, matchedContacts) {
  const keyAliases = new Map();
  for (const group of groupBy(people, getName).values()) {
    const person = group.find(({ key, hasOnlyName }) => hasOnlyName && !matchedContacts.has(key));
    if (person && group.length === 2) {
      keyAliases.set(person.key, group.find((other) => other !== person).key);
    }
  }
  return keyAliases;
}

function createCandidateFinder(people, storedPeople, findStoredByPrefix) {
  const peopleByName = groupBy(people, getName);
  const storedByPhone = groupBy(storedPeople.filter(getPhone), getPhone);
  const storedByName = groupBy(storedPeople, getName);

  /** Returns no candidates when `matchedContact` leaves no doubt. */
  return (person, matchedContact) => {
    const samePhone = storedByPhone.get(person.phone) ?? [];
    const sameName = storedByName.get(person.nameKey) ?? [];
    const hasMatchedName = matchedContact && buildNameKey(matchedContact.name) === person.nameKey;
    const isUniqueName = sameName.length === 1 && peopleByName.get(person.nameKey).length === 1;
    if (hasMatchedName && (isUniqueName || (person.phone && matchedContact.phone))) {
      return [];
    }
    const samePrefix = person.phone ? [] : findStoredByPrefix(person);
    const contacts = [samePhone, sameName, samePrefix].flatMap((group) =>
      group.slice(0, MAX_CANDIDATE_COUNT).map(({ contact }) => contact),
    );
    return [...new Set([...contacts, matchedContact].filter(Boolean))];
  };
}

/**
 * @param {object[]} rowPeople A person from buildPerson for each row; keys can repeat.
 * @param {Record<string, string | null>} options.decisions The user's answers: a contact id, or null for a
 *   different person.
 * @returns {{contactIdsByKey: Map<string, string>, questions: MatchQuestion[]}} A person who is not stored
 *   yet has a new id.
 */
export function matchContacts(rowPeople, { records, decisions = {}, generateId }) {
  const { countryCode } = getBusiness(records);
  const people = [...groupBy(rowPeople, ({ key }) => key).values()].map(([person]) => person);
  const storedPeople = sortByName(listRecords(records, 'contact')).map((contact) =>
    describeContact(contact, countryCode),
  );
  const matchedContacts = applyMatchRules(people, storedPeople);
  const findStoredByPrefix = createPrefixFinder(storedPeople);
  addPrefixMatches(matchedContacts, people, findStoredByPrefix);
  const keyAliases = findKeyAliases(people, matchedContacts);
  const distinctPeople = people.filter(({ key }) => !keyAliases.has(key));
  const findCandidates = createCandidateFinder(distinctPeople, storedPeople, findStoredByPrefix);
  const contactIdsByKey = new Map();
  const questions = [];

  for (const person of distinctPeople) {
    const { key, name, phone } = person;
    const candidates = findCandidates(person, matchedContacts.get(key));
    const contact =
      key in decisions ? getRecord(records, 'contact', decisions[key]) : matchedContacts.get(key);
    contactIdsByKey.set(key, contact?.id ?? generateId());
    if (candidates.length > 0) {
      questions.push({ key, name, phone, candidates, selectedId: contact?.id ?? null });
    }
  }
  keyAliases.forEach((targetKey, key) => contactIdsByKey.set(key, contactIdsByKey.get(targetKey)));
  return { contactIdsByKey, questions };
}
