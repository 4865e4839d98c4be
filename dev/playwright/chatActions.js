import { expect } from '@playwright/test';

export const ASSISTANT_ROUTE = '**/assistant/message';

const ASSISTANT = { assistantName: 'Lía' };

/** Steps and locators of the chat. */
export function createChatActions(page, t) {
  const input = page.getByRole('textbox', { name: t('assistant:composer.placeholder', ASSISTANT) });
  const typingBubble = page.getByRole('progressbar', { name: t('assistant:typing', ASSISTANT) });
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();

  async function sendMessage(text) {
    await input.fill(text);
    await pressButton('assistant:composer.send');
  }

  return {
    input,
    typingBubble,
    pressButton,
    sendMessage,
    openChat: () => page.getByRole('tab', { name: ASSISTANT.assistantName }).click(),

    /** Sends `text` and waits for the reply. */
    async askAssistant(text) {
      await Promise.all([page.waitForResponse(ASSISTANT_ROUTE), sendMessage(text)]);
      await expect(typingBubble).toBeHidden();
    },

    /** The next request to the assistant never gets a response. */
    stallNextRequest: () => page.route(ASSISTANT_ROUTE, () => {}, { times: 1 }),
  };
}
