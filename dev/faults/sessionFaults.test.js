/** The app's session code against the real server, for the refusals that end a session. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { buildCreate } from 'frontend/src/domain/edits';
import { startTestDevice } from 'frontend/test/testDevice';

import { addCoOwner, createOwner, generateEmail, pullRecords } from '../lib/accounts';
import { takeSignInCode } from '../lib/signInCodes';
import { startTestBackend } from '../lib/testBackend';
import { waitUntil } from '../lib/waitUntil';
import { createNodeServices } from './nodeServices';

let backend;

before(async () => {
  backend = await startTestBackend();
});
after(() => backend.stop());

async function signInWithCode(device, email) {
  await device.requestCode({ email, locale: 'en' });
  await device.verifyCode({ email, code: await takeSignInCode(backend.codeDirectory, email) });
}

async function startSignedInDevice(context, email) {
  const device = await startTestDevice(createNodeServices(backend.apiUrl));
  context.after(device.stop);
  await signInWithCode(device, email);
  return device;
}

async function startSharedBusiness(context) {
  const ownerDevice = await startSignedInDevice(context, generateEmail());
  await ownerDevice.createBusiness({ name: 'Shared', currency: 'USD', pointsGoal: 100 });
  const email = generateEmail();
  await ownerDevice.inviteMember({ email, locale: 'en' });
  const device = await startSignedInDevice(context, email);
  await device.syncNow();
  const member = device.listRecords('member').find((candidate) => candidate.email === email);
  return { ownerDevice, device, member };
}

async function saveContactOffline(device) {
  device.services.network.setConnected(false);
  await device.saveEdits([
    buildCreate('contact', { id: randomUUID(), name: 'Ana', type: 'client', followUpDays: 30 }),
  ]);
}

test('sends the queue after signing in again with a revoked token', async (context) => {
  const { ownerDevice, device, member } = await startSharedBusiness(context);
  await saveContactOffline(device);
  await device.callApi((api, token) => api.signOut(token));
  device.services.network.setConnected(true);
  await waitUntil('the session is expired', () => device.getSession().isExpired);

  await signInWithCode(device, member.email);

  const contact = await waitUntil('the owner has the contact', () => ownerDevice.listRecords('contact')[0]);
  assert.equal(contact.editedBy, member.email);
});

test('tells a connected member of their removal', async (context) => {
  const { ownerDevice, device, member } = await startSharedBusiness(context);

  await ownerDevice.removeMember(member.id);

  assert.ok(await waitUntil('the member is removed', () => device.getSession().isRemoved));
});

test('tells a connected co-owner that the business was deleted', async (context) => {
  const { ownerDevice, device } = await startSharedBusiness(context);

  await ownerDevice.deleteAccount();

  assert.ok(await waitUntil('the member is removed', () => device.getSession().isRemoved));
});

test('does not push a queue to the business that its user joined later', async (context) => {
  const { ownerDevice, device, member } = await startSharedBusiness(context);
  await saveContactOffline(device);
  await ownerDevice.removeMember(member.id);
  const otherAccount = await addCoOwner(backend, await createOwner(backend), member.email);

  device.services.network.setConnected(true);
  await device.syncNow();

  assert.deepEqual(await pullRecords(otherAccount, 'contact'), []);
  assert.equal(device.getSession().isRemoved, true);
});

for (const action of ['leaveBusiness', 'deleteAccount']) {
  test(`${action} ends a co-owner’s membership and session`, async (context) => {
    const { ownerDevice, device } = await startSharedBusiness(context);

    await device[action]();

    await ownerDevice.syncNow();
    assert.equal(ownerDevice.listRecords('member').length, 1);
    assert.equal(device.getSession().status, 'signedOut');
  });
}
