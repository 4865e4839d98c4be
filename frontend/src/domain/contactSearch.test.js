import { buildContact, buildRecords } from '../../test/factories';
import { groupContactsByInitial, searchContacts } from './contactSearch';

const records = buildRecords({
  contact: [
    buildContact({ name: 'Inessa Roe', type: 'prospect', notes: 'Met at the café' }),
    buildContact({ name: 'Inés Peña', phone: '+525555500142' }),
    buildContact({ name: 'álvaro Gil', phone: '(202) 555-0111', notes: null }),
  ],
});

const listNames = (contacts) => contacts.map((contact) => contact.name);

test.each([
  ['', ['álvaro Gil', 'Inés Peña', 'Inessa Roe']],
  ['ines', ['Inés Peña', 'Inessa Roe']],
  ['PENA', ['Inés Peña']],
  ['cafe', ['Inessa Roe']],
  ['(55) 5550-0142', ['Inés Peña']],
  ['2025550111', ['álvaro Gil']],
  ['null', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(listNames(searchContacts(records, { query }))).toEqual(expected);
});

test('combines the type filter with the query', () => {
  expect(listNames(searchContacts(records, { query: 'ines', type: 'prospect' }))).toEqual(['Inessa Roe']);
});

test('groups by the unaccented initial, with other characters under #', () => {
  const contacts = ['3M Gym', 'álvaro', 'Ana', 'Ñico', '🌸 Rosa'].map((name) => buildContact({ name }));

  const sections = groupContactsByInitial(contacts);

  expect(sections.map((section) => [section.initial, listNames(section.contacts)])).toEqual([
    ['#', ['3M Gym', '🌸 Rosa']],
    ['A', ['álvaro', 'Ana']],
    ['N', ['Ñico']],
  ]);
});
