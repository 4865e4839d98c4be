import { randomUUID } from 'node:crypto';

import { buildActionMessage, buildReminderAction } from 'frontend/test/chatFactories';
import { buildChatMessage } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { routeApiError } from '../playwright/apiErrors';
import { ASSISTANT_ROUTE, createChatActions } from '../playwright/chatActions';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

async function openDemoChat(page, t) {
  const chat = createChatActions(page, t);
  await chat.openChat();
  await expect(page.getByRole('button', { name: t('assistant:action.confirm') })).toBeVisible();
  return chat;
}

test('action cards', async ({ demoPage: page, t, captureScreen }) => {
  const chat = await openDemoChat(page, t);
  await captureScreen(page, 'sale');

  await chat.pressButton('assistant:action.confirm');
  await captureScreen(page, 'sale-saved');

  await chat.askAssistant('sold 3 teas to María');
  await captureScreen(page, 'sale-matches');

  await page.getByRole('button', { name: /^María Ibarra/ }).click();
  await chat.pressButton('assistant:action.confirm');
  await captureScreen(page, 'sale-shortage');

  await chat.pressButton('assistant:action.discard');
  await captureScreen(page, 'sale-discarded');

  await chat.askAssistant('sold 2 lipsticks to Nora');
  await captureScreen(page, 'sale-unmatched');
  await chat.pressButton('assistant:action.discard');

  await chat.askAssistant(t('assistant:examples.appointment', { contactName: 'Greg' }));
  await captureScreen(page, 'appointment');

  await chat.pressButton('assistant:action.confirm');
  await captureScreen(page, 'appointment-saved');

  await chat.askAssistant('remind me to call María');
  await chat.pressButton('assistant:action.confirm');
  await captureScreen(page, 'reminder-errors');
});

test('answers', async ({ demoPage: page, t, captureScreen }) => {
  const chat = await openDemoChat(page, t);
  const questionsByName = {
    balances: t('assistant:suggestions.balances'),
    'month-totals': t('assistant:suggestions.monthTotals'),
    'my-day': t('assistant:suggestions.myDay'),
    expiring: t('assistant:suggestions.expiring'),
    agenda: t('assistant:suggestions.agenda'),
    stock: 'Herbal tea stock?',
    'last-purchase': 'What did María buy last time?',
    'contact-balance': 'How much does Tom owe me?',
  };

  for (const [name, question] of Object.entries(questionsByName)) {
    await chat.askAssistant(question);
    await captureScreen(page, `answer-${name}`);
  }

  await routeApiError(page, ASSISTANT_ROUTE, { status: 401, code: 'unauthorized' });
  await chat.askAssistant(t('assistant:suggestions.balances'));
  await captureScreen(page, 'session-expired');
});

test('answers without results', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const chat = createChatActions(page, t);
  await chat.openChat();
  await chat.askAssistant(t('assistant:suggestions.balances'));
  await captureScreen(page, 'answer-loading');

  await completePull();
  await expect(page.getByText(t('payments:receivables.emptyTitle'))).toBeVisible();
  await chat.askAssistant(t('assistant:suggestions.myDay'));
  await captureScreen(page, 'empty-balances-and-my-day');

  await chat.askAssistant(t('assistant:suggestions.expiring'));
  await chat.askAssistant(t('assistant:suggestions.agenda'));
  await captureScreen(page, 'empty-expiring-and-agenda');
});

test('deleted records and an unsupported card', async ({
  emptyPage: page,
  emptyAccount,
  t,
  captureScreen,
}) => {
  const deletedProductQuery = { type: 'stock', productIds: [randomUUID()] };
  await pushRecords(emptyAccount, {
    chatMessage: [
      buildActionMessage(buildReminderAction(), { actionStatus: 'confirmed' }),
      buildChatMessage({ role: 'assistant', text: 'Here it is.', query: deletedProductQuery }),
      buildActionMessage({ type: 'invoice' }),
    ],
  });

  await createChatActions(page, t).openChat();
  await expect(page.getByText(t('assistant:unsupportedCard'))).toBeVisible();
  await captureScreen(page, 'deleted-and-unsupported');
});

test('first message', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { setOffline } = createScreenActions(page, t);
  const chat = createChatActions(page, t);
  await chat.openChat();
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByText(t('assistant:intro.message'))).toBeVisible();
  await captureScreen(page, 'empty');

  await setOffline(true);
  await captureScreen(page, 'empty-offline');

  await setOffline(false);
  await chat.input.fill('sold two shakes to Ana today '.repeat(35));
  await captureScreen(page, 'too-long');

  await chat.askAssistant('purple monkey');
  await routeApiError(page, ASSISTANT_ROUTE, { status: 500, code: 'internal' });
  await chat.askAssistant(t('assistant:suggestions.balances'));
  await chat.stallNextRequest();
  await chat.sendMessage(t('assistant:suggestions.agenda'));
  await expect(chat.typingBubble).toBeVisible();
  await captureScreen(page, 'failed-and-typing');

  await expect(page.getByText(t('assistant:replyFailure.timeout'))).toBeVisible();
  await page.route('**/{assistant,sync}/*', (route) => route.abort());
  await page
    .getByRole('button', { name: t('retry') })
    .first()
    .click();
  await expect(page.getByPlaceholder(t('assistant:composer.offline'))).toBeVisible();
  await captureScreen(page, 'timeout-and-offline');
});
