import fc from 'fast-check';

import { buildContact, buildRecords } from '../../../test/factories';
import { importFile } from '../../../test/importHelpers';
import { listRecords } from '../records';

const ana = buildContact({ name: 'Ana Robles', phone: '+12025550143' });

function importContacts(storedContacts, lines, options) {
  return importFile(
    buildRecords({ contact: storedContacts }),
    'contacts',
    `Name,Phone,Notes\n${lines}`,
    options,
  );
}

test('adds a new person with the chosen type', async () => {
  const { records } = await importContacts([], 'Luz,202 555 0111', { contactType: 'prospect' });

  expect(listRecords(records, 'contact')).toMatchObject([
    { name: 'Luz', phone: '+12025550111', type: 'prospect', followUpDays: 30 },
  ]);
});

test('reports +52 1 55 5550 0142 as a duplicate of the stored +52 55 5550 0142', async () => {
  const jose = buildContact({ name: 'José Ortega', phone: '+52 55 5550 0142' });

  const { statuses, edits } = await importContacts([jose], 'Pepe Ortega,+52 1 55 5550 0142');

  expect(statuses).toEqual(['duplicate']);
  expect(edits).toEqual([]);
});

test('matches a row without a phone by name, ignoring case and accents', async () => {
  const { statuses, questions } = await importContacts([ana], ' ANA  RÓBLES,');

  expect(statuses).toEqual(['duplicate']);
  expect(questions).toEqual([]);
});

test('fills in a missing phone and keeps the stored notes', async () => {
  const luz = buildContact({ name: 'Luz', notes: 'Neighbor' });

  const { edits } = await importContacts([luz], 'Luz,202 555 0111,From the gym');

  expect(edits).toEqual([
    { entity: 'contact', op: 'update', payload: { id: luz.id, phone: '+12025550111' } },
  ]);
});

test('matches a name written family name first', async () => {
  const { statuses } = await importContacts([ana], '"ROBLES, Ana",');

  expect(statuses).toEqual(['duplicate']);
});

test('asks about both people of a file who have the name of a contact without a phone', async () => {
  const { questions } = await importContacts(
    [buildContact({ name: 'Luz' })],
    'Luz,202 555 0111\nLuz,202 555 0122',
  );

  expect(questions).toMatchObject([{ phone: '+12025550111' }, { phone: '+12025550122' }]);
});

test('proposes a stored name with another phone as a new contact', async () => {
  const { questions } = await importContacts([ana], 'Ana Robles,202 555 0111');

  expect(questions).toMatchObject([{ candidates: [ana], selectedId: null }]);
});

test('asks about a stored phone under another name', async () => {
  const { questions } = await importContacts([ana], 'Luis Robles,202 555 0143');

  expect(questions).toMatchObject([{ name: 'Luis Robles', selectedId: ana.id }]);
});

test('adds a person with a shared phone once the user says it is someone else', async () => {
  const { questions } = await importContacts([ana], 'Luis Robles,202 555 0143');

  const { statuses } = await importContacts([ana], 'Luis Robles,202 555 0143', {
    decisions: { [questions[0].key]: null },
  });

  expect(statuses).toEqual(['new']);
});

test('adds both people of a file who share a phone', async () => {
  const { statuses } = await importContacts([], 'Ana Robles,202 555 0143\nLuis Robles,202 555 0143');

  expect(statuses).toEqual(['new', 'new']);
});

test('adds a person once when the file repeats them with and without a phone', async () => {
  const { records } = await importContacts([], 'Luz,\nLuz,202 555 0111\nLUZ,(202) 555-0111');

  expect(listRecords(records, 'contact')).toMatchObject([{ name: 'Luz', phone: '+12025550111' }]);
});

test('a second import of any file changes nothing', async () => {
  const person = fc.record({
    name: fc.constantFrom('Ana', 'Luz', 'Greg'),
    phone: fc.constantFrom(null, '+12025550111', '+12025550122'),
    notes: fc.constantFrom(null, 'Gym', 'Neighbor'),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(person, { maxLength: 4 }),
      fc.array(person, { minLength: 1, maxLength: 6 }),
      async (storedPeople, filePeople) => {
        const lines = filePeople.map(({ name, phone, notes }) => [name, phone, notes].join()).join('\n');
        const { records } = await importContacts(storedPeople.map(buildContact), lines);

        const { edits } = await importContacts(listRecords(records, 'contact'), lines);

        expect(edits).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
