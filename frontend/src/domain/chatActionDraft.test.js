import { buildContact, buildRecords } from '../../test/factories';
import { listMatches } from './chatActionDraft';

test('matches are sorted by name', () => {
  const ibarra = buildContact({ name: 'María Ibarra' });
  const fuentes = buildContact({ name: 'María Fuentes' });
  const records = buildRecords({ contact: [ibarra, fuentes] });

  const matches = listMatches(records, 'contact', [ibarra.id, fuentes.id]);

  expect(matches.map(({ name }) => name)).toEqual(['María Fuentes', 'María Ibarra']);
});
