/** Two devices of one user retry one chat message against the real server, each before the other has synced. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { getActionState, parseAction } from 'frontend/src/domain/chatActions';
import { buildReplyMessage, listChatMessages } from 'frontend/src/domain/chatMessages';
import { buildCreate } from 'frontend/src/domain/edits';
import { toLocalDate } from 'frontend/src/utils/dates';
import { buildChatMessage, buildContact, buildProduct, buildStockLot } from 'frontend/test/factories';
import { signInDevice, startTestDevice } from 'frontend/test/testDevice';

import { createOwner, getSession, pullRecords, pushRecords } from '../lib/accounts';
import { startTestBackend } from '../lib/testBackend';
import { createNodeServices } from './nodeServices';

let backend;

before(async () => {
  backend = await startTestBackend();
});
after(() => backend.stop());

const getLastMessage = (device) => listChatMessages(device.getState().records).at(-1);

async function createAccountWithUnansweredSale() {
  const account = await createOwner(backend);
  const product = buildProduct({ name: 'Vanilla Shake' });
  await pushRecords(account, {
    contact: [buildContact({ name: 'Ana Robles' })],
    product: [product],
    stockLot: [buildStockLot({ productId: product.id, receivedOn: '2020-01-01', expiresOn: null })],
    chatMessage: [buildChatMessage({ text: 'sold two shakes to Ana', at: new Date().toISOString() })],
  });
  return account;
}

/** Returns an offline device that stored the server's reply to the last message and has not pushed it. */
async function startDeviceWithUnsyncedReply(context, account) {
  const services = createNodeServices(backend.apiUrl);
  await signInDevice(services, getSession(account));
  const device = await startTestDevice(services);
  context.after(device.stop);

  const message = getLastMessage(device);
  const request = {
    text: message.text,
    locale: 'en',
    timeZone: account.business.timeZone,
    sentAt: message.at,
  };
  const response = await device.callApi((api, token) => api.sendAssistantMessage(token, request));
  services.network.setConnected(false);
  await device.saveEdits([buildCreate('chatMessage', buildReplyMessage(message, response))]);
  return device;
}

function confirmLastAction(device) {
  const reply = getLastMessage(device);
  const options = { localeTag: 'en-US', today: toLocalDate(reply.at), generateId: randomUUID };
  return device.saveEdits(parseAction(device.getState().records, reply, options).edits);
}

function reconnectDevice(device) {
  device.services.network.setConnected(true);
  return device.syncNow();
}

test('the server stores one reply to a message that two devices retried', async (context) => {
  const account = await createAccountWithUnansweredSale();
  const firstDevice = await startDeviceWithUnsyncedReply(context, account);
  const secondDevice = await startDeviceWithUnsyncedReply(context, account);

  await reconnectDevice(firstDevice);
  await reconnectDevice(secondDevice);

  const messages = await pullRecords(account, 'chatMessage');
  assert.deepEqual(
    messages.map(({ role }) => role),
    ['user', 'assistant'],
  );
  assert.deepEqual(secondDevice.getBusinessStore().listQueuedChanges(), []);
});

test('the server stores one sale for a reply that two devices confirmed', async (context) => {
  const account = await createAccountWithUnansweredSale();
  const firstDevice = await startDeviceWithUnsyncedReply(context, account);
  const secondDevice = await startDeviceWithUnsyncedReply(context, account);
  await confirmLastAction(firstDevice);
  await confirmLastAction(secondDevice);

  await reconnectDevice(firstDevice);
  await reconnectDevice(secondDevice);

  const sales = await pullRecords(account, 'sale');
  assert.deepEqual(
    sales.flatMap(({ lines }) => lines).map(({ qty }) => qty),
    [2],
  );
  assert.deepEqual(secondDevice.getBusinessStore().listQueuedChanges(), []);
});

test('a confirmed action stays confirmed after a later retry on another device', async (context) => {
  const account = await createAccountWithUnansweredSale();
  const firstDevice = await startDeviceWithUnsyncedReply(context, account);
  await confirmLastAction(firstDevice);
  const secondDevice = await startDeviceWithUnsyncedReply(context, account);

  await reconnectDevice(firstDevice);
  await reconnectDevice(secondDevice);

  assert.equal(getActionState(secondDevice.getState().records, getLastMessage(secondDevice)), 'confirmed');
});
