import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { pullRecords } from '../lib/accounts';
import { startTestBackend } from '../lib/testBackend';
import { openDemoAccount } from './demoAccount';

describe('openDemoAccount', () => {
  let backend;
  let tokenPath;
  let firstAccount;

  before(async () => {
    backend = await startTestBackend();
    tokenPath = path.join(await mkdtemp(path.join(os.tmpdir(), 'holadia-')), 'token');
    firstAccount = await openDemoAccount(backend, tokenPath);
  });

  after(async () => {
    await backend.stop();
    await rm(path.dirname(tokenPath), { recursive: true });
  });

  test('adds an active co-owner', async () => {
    const members = await pullRecords(firstAccount, 'member');

    const coOwner = members.find(({ role }) => role === 'coowner');
    assert.deepEqual([coOwner.email, coOwner.status], ['leo@example.com', 'active']);
  });

  test('seeds the records only once', async () => {
    const account = await openDemoAccount(backend, tokenPath);

    assert.equal((await pullRecords(account, 'sale')).length, firstAccount.records.sale.length);
  });

  test('reuses the stored token', async () => {
    const { token: expectedToken } = await openDemoAccount(backend, tokenPath);

    const { token } = await openDemoAccount(backend, tokenPath);

    assert.equal(token, expectedToken);
  });

  test('signs in again when the server refuses the stored token', async () => {
    await writeFile(tokenPath, 'invalid-token');

    const account = await openDemoAccount(backend, tokenPath);

    assert.equal(account.business.id, firstAccount.business.id);
  });
});
