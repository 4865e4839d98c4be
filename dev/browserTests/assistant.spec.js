import { buildContact, buildProduct, buildStockLot } from 'frontend/test/factories';

import { pullRecords, pushRecords } from '../lib/accounts';
import { createChatActions } from '../playwright/chatActions';
import { expect, test } from '../playwright/fixtures';

const ana = buildContact({ name: 'Ana Robles' });
const shake = buildProduct({ name: 'Vanilla Shake' });
const records = {
  contact: [ana],
  product: [shake],
  stockLot: [buildStockLot({ productId: shake.id, receivedOn: '2020-01-01', expiresOn: null })],
};

async function openChat(page, t) {
  const chat = createChatActions(page, t);
  await chat.openChat();
  await expect(page.getByRole('button', { name: 'Sold 2 Vanilla Shake to Ana Robles' })).toBeVisible();
  return chat;
}

test.beforeEach(({ emptyAccount }) => pushRecords(emptyAccount, records));

test('check 7: Confirm on the card of "sold two shakes to Ana today" creates the sale', async ({
  emptyAccount,
  emptyPage: page,
  t,
}) => {
  const chat = await openChat(page, t);
  await chat.askAssistant('sold two shakes to Ana today');
  await expect(page.getByText('2 × Vanilla Shake')).toBeVisible();

  await chat.pressButton('assistant:action.confirm');

  await expect
    .poll(() => pullRecords(emptyAccount, 'sale'))
    .toMatchObject([{ source: 'assistant', contactId: ana.id, lines: [{ productId: shake.id, qty: 2 }] }]);
});

test('check 7: Discard creates nothing', async ({ emptyAccount, emptyPage: page, t }) => {
  const chat = await openChat(page, t);
  await chat.askAssistant('sold two shakes to Ana today');

  await chat.pressButton('assistant:action.discard');

  await expect
    .poll(() => pullRecords(emptyAccount, 'chatMessage'))
    .toContainEqual(expect.objectContaining({ actionStatus: 'discarded' }));
  expect(await pullRecords(emptyAccount, 'sale')).toEqual([]);
});

test('a request without a response times out, and Retry gets the card', async ({ emptyPage: page, t }) => {
  const chat = await openChat(page, t);
  await chat.stallNextRequest();
  await chat.sendMessage('sold two shakes to Ana today');
  await expect(page.getByText('That took too long.')).toBeVisible();

  await chat.pressButton('retry');

  await expect(page.getByText('2 × Vanilla Shake')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a card that is taller than the list opens at its heading', async ({ emptyPage: page, t }) => {
    const chat = await openChat(page, t);

    await chat.askAssistant('sold 2 lipsticks to Nora');

    await expect(page.getByRole('button', { name: 'Create new contact' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('sold 2 lipsticks to Nora')).not.toBeInViewport();
    await expect(page.getByRole('button', { name: 'Client, Choose' })).toBeInViewport({ ratio: 1 });
  });

  test('the last row stays in view when the list shrinks', async ({ emptyPage: page, t }) => {
    const chat = await openChat(page, t);
    await chat.askAssistant('sold two shakes to Ana today');
    await chat.askAssistant('Who owes me?');
    await expect(page.getByText('Nobody owes you')).toBeInViewport({ ratio: 1 });

    await page.setViewportSize({ width: 360, height: 480 });

    await expect(page.getByText('Nobody owes you')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in Mexico City', () => {
  test.use({ timezoneId: 'America/Mexico_City' });

  test('a sale "today" at 03:30 UTC has the previous local date', async ({
    emptyAccount,
    emptyPage: page,
    t,
  }) => {
    await page.clock.setSystemTime('2027-02-01T03:30:00Z');
    await page.reload();
    const chat = await openChat(page, t);
    await chat.askAssistant('sold two shakes to Ana today');

    await chat.pressButton('assistant:action.confirm');

    await expect.poll(() => pullRecords(emptyAccount, 'sale')).toMatchObject([{ date: '2027-01-31' }]);
  });
});
