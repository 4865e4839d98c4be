import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCreate, buildUpdate } from 'frontend/src/domain/edits';

import { createOracle } from './oracle';

const createdContact = { id: 'contact-1', name: 'first' };
const renamedContact = { id: 'contact-1', name: 'second' };

function createOracleAfterRename() {
  const oracle = createOracle();
  oracle.recordSavedEdit(buildCreate('contact', createdContact));
  oracle.recordSavedEdit(buildUpdate('contact', 'contact-1', { name: 'second' }), createdContact);
  oracle.recordAppliedChange({ id: 'change-2', payload: renamedContact });
  return oracle;
}

test('detects a lost record', () => {
  assert.throws(() => createOracleAfterRename().assertRecords([]), /contact-1/);
});

test('detects a lost update', () => {
  assert.throws(() => createOracleAfterRename().assertRecords([createdContact]), /replaced or unsaved value/);
});

test('detects an edit that was applied under two change ids', () => {
  const oracle = createOracleAfterRename();

  oracle.recordAppliedChange({ id: 'change-3', payload: renamedContact });

  assert.throws(() => oracle.assertRecords([renamedContact]), /applied once/);
});
