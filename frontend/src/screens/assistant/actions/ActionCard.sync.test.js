import { screen } from '@testing-library/react-native';

import { buildActionMessage, buildSaleAction } from '../../../../test/chatFactories';
import { buildChatMessage, buildContact, buildProduct, buildStockLot } from '../../../../test/factories';
import { openChat } from '../../../../test/flows/assistant';
import { closeApp, createPhone, launchApp, renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';
import { signInDevice } from '../../../../test/testDevice';

const ana = buildContact();
const shake = buildProduct();
const saleAction = buildSaleAction(ana, shake, { qty: 2 });

async function renderChat(message) {
  const records = {
    contact: [ana],
    product: [shake],
    stockLot: [buildStockLot({ productId: shake.id })],
    chatMessage: [message],
  };
  const phone = await renderApp({ records });
  await openChat();
  return phone;
}

async function signInOtherPhone({ server, clock }) {
  const otherPhone = createPhone({ server, clock });
  await signInDevice(otherPhone.services, server.signIn('rosa@example.com'));
  return otherPhone;
}

async function switchToPhone(phone) {
  await closeApp();
  await launchApp(phone.services);
  await openChat();
}

/** Returns an offline phone that received the sale card of a retried message and has not pushed it. */
async function renderUnsyncedRetry() {
  const phone = await renderChat(buildChatMessage());
  phone.server.setAssistantReply(() => {
    phone.services.network.setConnected(false);
    return { reply: 'Here it is.', proposedAction: saleAction };
  });
  await pressButton('Retry');
  return phone;
}

test('confirming one card on two phones saves one sale', async () => {
  const phone = await renderChat(buildActionMessage(saleAction));
  await phone.setConnected(false);
  await pressButton('Confirm');
  await switchToPhone(await signInOtherPhone(phone));
  await pressButton('Confirm');
  await switchToPhone(phone);

  await phone.setConnected(true);

  expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 2 }] }]);
});

test('retrying one message on two phones shows one card', async () => {
  const phone = await renderUnsyncedRetry();
  await switchToPhone(await signInOtherPhone(phone));
  await pressButton('Retry');
  await switchToPhone(phone);

  await phone.setConnected(true);

  expect(screen.getAllByRole('button', { name: 'Confirm' })).toHaveLength(1);
});

test('retrying and confirming one message on two phones saves one sale', async () => {
  const phone = await renderUnsyncedRetry();
  await pressButton('Confirm');
  await switchToPhone(await signInOtherPhone(phone));
  await pressButton('Retry');
  await pressButton('Confirm');
  await switchToPhone(phone);

  await phone.setConnected(true);

  expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 2 }] }]);
});
