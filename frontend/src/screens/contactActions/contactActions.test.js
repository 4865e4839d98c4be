import { screen } from '@testing-library/react-native';

import { buildContact } from '../../../test/factories';
import {
  getOpenedDraft,
  getOpenedUrl,
  openFirstDraft,
  renderRestockCard,
} from '../../../test/flows/messages';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressElement } from '../../../test/screenActions';

describe('Call', () => {
  test('dials the number in the country of the business', async () => {
    const phone = await renderRestockCard();

    await pressButton('Call');

    expect(getOpenedUrl(phone)).toBe('tel:+12025550143');
  });

  test('leads to the contact form when there is no number', async () => {
    await renderRestockCard({ phone: null });

    await pressButton('Call');
    await pressButton('Add number');

    expect(screen.getByRole('heading', { name: 'Edit contact' })).toBeOnTheScreen();
  });

  test('says so when the dialer does not open', async () => {
    const phone = await renderRestockCard();
    phone.services.linking.openUrl.mockRejectedValue(new Error('no handler for tel'));

    await pressButton('Call');

    expect(screen.getByText('The call wasn’t started.')).toBeOnTheScreen();
  });
});

describe('Message', () => {
  test('drafts a message with the first name and the product', async () => {
    const phone = await renderRestockCard();

    await openFirstDraft();

    expect(getOpenedDraft(phone)).toMatch(/^Hi Ana! How is it going with your Vanilla Shake\?/);
  });

  test('remembers the chosen messenger after a restart', async () => {
    const phone = await renderRestockCard();
    await openFirstDraft('Text message');
    await phone.restartApp();

    await pressButton('Message');

    expect(phone.services.linking.openUrl).toHaveBeenNthCalledWith(
      2,
      expect.stringMatching(/^sms:\+12025550143/),
    );
  });

  test.each(['WhatsApp', 'Text message'])(
    'keeps the special characters of a name in a draft for %s',
    async (channelLabel) => {
      const phone = await renderRestockCard({ name: 'A&B#1%🌞\nC' });

      await openFirstDraft(channelLabel);

      expect(getOpenedDraft(phone)).toContain('Hi A&B#1%🌞\nC!');
    },
  );

  test('drafts in Spanish on a Spanish phone', async () => {
    const phone = await renderRestockCard({}, { localeTag: 'es-MX' });

    await openFirstDraft();

    expect(getOpenedDraft(phone)).toMatch(/^¡Hola, Ana! ¿Cómo te va con tu Vanilla Shake\?/);
  });
});

describe('Mark contacted', () => {
  test('logs a message for the first of two people who were messaged', async () => {
    const prospects = ['Diana', 'Andrés'].map((name) =>
      buildContact({ name, type: 'prospect', phone: '+12025550143' }),
    );
    const phone = await renderApp({ records: { contact: prospects } });
    await pressElement(screen.getAllByRole('button', { name: 'Message' })[0]);
    await pressButton('WhatsApp');
    await pressElement(screen.getAllByRole('button', { name: 'Message' })[1]);

    await pressElement(screen.getAllByRole('button', { name: 'Mark contacted' })[0]);

    expect(phone.listServerRecords('interaction')).toMatchObject([{ kind: 'message' }]);
  });

  test('is not offered for a call that is already logged', async () => {
    const phone = await renderRestockCard();
    await pressButton('Call');
    await pressButton('Mark contacted');

    await phone.resumeAt('2027-03-10T09:02:00Z');

    expect(screen.queryByRole('button', { name: 'Mark contacted' })).not.toBeOnTheScreen();
  });

  test('offers to log the message on return to the app', async () => {
    const phone = await renderRestockCard();
    await openFirstDraft();
    await openTab('More');

    await phone.resumeAt('2027-03-10T09:02:00Z');
    await pressButton('Mark contacted');

    expect(phone.listServerRecords('interaction')).toMatchObject([{ kind: 'message' }]);
  });
});
