import { getSession } from '../lib/accounts';
import { routeApiError } from '../playwright/apiErrors';
import { ASSISTANT_ROUTE, createChatActions } from '../playwright/chatActions';
import { expect, test } from '../playwright/sceneFixtures';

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

test('first message', async ({ openApp, emptyAccount, t, captureScreen }) => {
  const page = await openApp();
  const chat = createChatActions(page, t);
  const firstPull = new Promise((resolve) => page.route('**/sync/pull*', resolve, { times: 1 }));
  await page.goto(`/?${new URLSearchParams({ session: JSON.stringify(getSession(emptyAccount)) })}`);
  await chat.openChat();
  await captureScreen(page, 'loading');

  await (await firstPull).continue();
  await expect(page.getByText(t('assistant:intro.message'))).toBeVisible();
  await captureScreen(page, 'empty');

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
