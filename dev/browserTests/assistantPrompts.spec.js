/** Every text that the chat offers to send must be one that the server's parser understands. */
import { createI18n } from 'frontend/src/utils/i18n';
import { buildContact, buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { test as browserTest, expect } from '../playwright/fixtures';

const SCHEDULE = { date: expect.any(String), time: expect.any(String) };

const test = browserTest.extend({
  askAssistant: ({ backend, emptyAccount, request }, provide) =>
    provide(async (text, locale) => {
      const headers = { authorization: `Bearer ${emptyAccount.token}` };
      const response = await request.post(`${backend.apiUrl}/assistant/message`, {
        headers,
        data: { text, locale },
      });
      return response.json();
    }),
});

for (const language of ['en', 'es']) {
  const t = createI18n(language).getFixedT(language, 'assistant');

  function parseExamples(askAssistant, names) {
    const parseExample = async (type) =>
      (await askAssistant(t(`examples.${type}`, names), language)).proposedAction;
    return Promise.all(['sale', 'appointment', 'reminder'].map(parseExample));
  }

  test(`each suggestion in ${language} gets its query`, async ({ askAssistant }) => {
    for (const type of ['balances', 'monthTotals', 'myDay', 'expiring', 'agenda']) {
      const text = t(`suggestions.${type}`);

      expect.soft(await askAssistant(text, language), text).toMatchObject({ query: { type } });
    }
  });

  test(`each example in ${language} gets a complete action`, async ({ askAssistant, emptyAccount }) => {
    const contact = buildContact({ name: 'María de la Luz Peña' });
    const product = buildProduct({ name: 'Omega 3' });
    await pushRecords(emptyAccount, { contact: [contact], product: [product] });

    const actions = await parseExamples(askAssistant, {
      contactName: contact.name,
      productName: product.name,
    });

    expect(actions).toMatchObject([
      { type: 'sale', contactIds: [contact.id], lines: [{ productIds: [product.id], qty: 2 }] },
      { type: 'appointment', contactIds: [contact.id], ...SCHEDULE },
      { type: 'reminder', contactIds: [contact.id], ...SCHEDULE },
    ]);
  });

  test(`each example in ${language} gets an action in a business without records`, async ({
    askAssistant,
  }) => {
    const contactName = t('examples.defaultContactName');
    const productName = t('examples.defaultProductName');

    const actions = await parseExamples(askAssistant, { contactName, productName });

    expect(actions).toMatchObject([
      { type: 'sale', contactName, lines: [{ productName, qty: 2 }] },
      { type: 'appointment', contactName, ...SCHEDULE },
      { type: 'reminder', contactName, ...SCHEDULE },
    ]);
  });
}
