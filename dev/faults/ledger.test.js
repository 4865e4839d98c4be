import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCreate, buildUpdate } from 'frontend/src/domain/edits';

import { createLedger } from './ledger';

const createdContact = { id: 'contact-1', name: 'first' };
const renamedContact = { id: 'contact-1', name: 'second' };

function createLedgerAfterRename() {
  const ledger = createLedger();
  ledger.recordSavedEdit(buildCreate('contact', createdContact));
  ledger.recordSavedEdit(buildUpdate('contact', 'contact-1', { name: 'second' }), createdContact);
  ledger.recordAppliedChange({ id: 'change-2', payload: renamedContact });
  return ledger;
}

test('detects a lost record', () => {
  assert.throws(() => createLedgerAfterRename().assertRecords([]), /contact-1/);
});

test('detects a lost update', () => {
  assert.throws(() => createLedgerAfterRename().assertRecords([createdContact]), /replaced or unsaved value/);
});

test('detects an edit that was applied under two change ids', () => {
  const ledger = createLedgerAfterRename();

  ledger.recordAppliedChange({ id: 'change-3', payload: renamedContact });

  assert.throws(() => ledger.assertRecords([renamedContact]), /applied once/);
});
