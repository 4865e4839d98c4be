import { buildContact, buildRecords, generateTestId } from '../../test/factories';
import { parsePointsDrafts } from './pointsDrafts';

const records = buildRecords({ contact: [buildContact({ id: 'carmen', type: 'partner' })] });

const buildDraft = (overrides) => ({ contactId: 'carmen', month: '2027-03', text: '640', ...overrides });
const parseDrafts = (drafts) =>
  parsePointsDrafts(records, drafts, { localeTag: 'es-ES', generateId: generateTestId });

test('reads a draft in the locale of the device', () => {
  const { edits } = parseDrafts([buildDraft({ text: '1.250,5' })]);

  expect(edits).toMatchObject([{ op: 'create', payload: { contactId: 'carmen', points: '1250.5' } }]);
});

test('returns the first invalid draft and no edits', () => {
  const invalidDraft = buildDraft({ month: '2027-02', text: '-5' });

  expect(parseDrafts([buildDraft(), invalidDraft])).toEqual({ invalidDraft });
});

test('ignores the draft of a deleted partner', () => {
  expect(parseDrafts([buildDraft({ contactId: 'deleted', text: 'abc' })])).toEqual({ edits: [] });
});
