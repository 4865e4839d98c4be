import { buildSaveEdits } from './edits';

test('creates a record that has no original', () => {
  const edits = buildSaveEdits('contact', { id: 'ana', fields: { name: 'Ana' } });

  expect(edits).toEqual([{ entity: 'contact', op: 'create', payload: { id: 'ana', name: 'Ana' } }]);
});

test('updates only the fields that differ from the original', () => {
  const original = { id: 'ana', name: 'Ana', notes: 'Likes tea' };

  const edits = buildSaveEdits('contact', { id: 'ana', original, fields: { name: 'Ana', notes: null } });

  expect(edits).toEqual([{ entity: 'contact', op: 'update', payload: { id: 'ana', notes: null } }]);
});

test('builds no edit when null replaces an absent field', () => {
  const edits = buildSaveEdits('contact', { id: 'ana', original: { id: 'ana' }, fields: { notes: null } });

  expect(edits).toEqual([]);
});
