import { fireEvent, screen } from '@testing-library/react-native';

import { buildActionMessage, buildReminderAction } from '../../../test/chatFactories';
import {
  buildBusiness,
  buildChatMessage,
  buildContact,
  buildProduct,
  generateTestId,
} from '../../../test/factories';
import { openChat, sendMessage } from '../../../test/flows/assistant';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, runAndFlush } from '../../../test/screenActions';
import { buildReplyMessage } from '../../domain/chatMessages';
import { buildCreate } from '../../domain/edits';
import { ApiError } from '../../services/api/ApiError';

const REPLY = 'Got it.';

async function renderChat(options) {
  const phone = await renderApp(options);
  const handleRequest = jest.fn().mockResolvedValue({ reply: REPLY });
  phone.server.setAssistantReply(handleRequest);
  await openChat();
  return { ...phone, handleRequest };
}

async function renderFailedMessage(code) {
  const phone = await renderChat();
  phone.handleRequest.mockRejectedValueOnce(new ApiError({ code }));
  await sendMessage('sold a shake today');
  return phone;
}

describe('empty chat', () => {
  test('introduces the assistant by the name that the business chose', async () => {
    await renderApp({ records: { business: [buildBusiness({ assistantName: 'Sol' })] } });

    await openTab('Sol');

    expect(screen.getByText('Hi, I’m Sol')).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('Message Sol')).toBeOnTheScreen();
  });

  test('sends an example that names a contact and a product of the business', async () => {
    const phone = await renderChat({
      records: {
        contact: [buildContact({ name: 'Inés Peña' })],
        product: [buildProduct({ name: 'Herbal Tea' })],
      },
    });

    await pressButton('Sold 2 Herbal Tea to Inés Peña');

    expect(phone.handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({ text: 'Sold 2 Herbal Tea to Inés Peña' }),
    );
  });
});

describe('sending', () => {
  test('stores the message and its reply on the server', async () => {
    const phone = await renderChat();

    await sendMessage('  hello ');

    expect(phone.listServerRecords('chatMessage')).toMatchObject([
      { role: 'user', text: 'hello' },
      { role: 'assistant', text: REPLY },
    ]);
  });

  test('clears the composer', async () => {
    await renderChat();

    await sendMessage('hello');

    expect(screen.getByLabelText('Message Lía')).toHaveDisplayValue('');
  });

  test('a suggestion is sent with the language, time zone and time of the phone', async () => {
    setTimeZone('America/Mexico_City');
    const phone = await renderChat({ localeTag: 'es-MX', now: '2027-02-01T03:30:00Z' });

    await pressButton('¿Quién me debe?');

    expect(phone.handleRequest).toHaveBeenCalledWith({
      text: '¿Quién me debe?',
      locale: 'es-MX',
      timeZone: 'America/Mexico_City',
      sentAt: '2027-02-01T03:30:00.000Z',
    });
  });

  test('shows the typing bubble while the reply is pending', async () => {
    const phone = await renderChat();
    phone.handleRequest.mockReturnValue(new Promise(() => {}));

    await sendMessage('hello');

    expect(screen.getByRole('progressbar', { name: 'Lía is typing' })).toBeOnTheScreen();
  });

  test('a double tap on a suggestion sends it once', async () => {
    const phone = await renderChat();
    phone.handleRequest.mockReturnValue(new Promise(() => {}));

    await pressButton('Who owes me?');
    await pressButton('Who owes me?');

    expect(phone.listServerRecords('chatMessage')).toHaveLength(1);
  });

  test('a double tap on Send leaves the composer empty', async () => {
    await renderChat();
    await enterText('Message Lía', 'hello');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await runAndFlush(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(screen.getByLabelText('Message Lía')).toHaveDisplayValue('');
  });

  test('sends the same text again after its reply', async () => {
    await renderChat();
    await sendMessage('hello');

    await sendMessage('hello');

    expect(screen.getAllByText(REPLY)).toHaveLength(2);
  });

  test('does not send blank text', async () => {
    const phone = await renderChat();

    await sendMessage('   ');

    expect(phone.handleRequest).not.toHaveBeenCalled();
  });

  test('sends 1,000 code points', async () => {
    await renderChat();

    await sendMessage('🙂'.repeat(1000));

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('rejects 1,001 characters', async () => {
    const phone = await renderChat();

    await sendMessage('a'.repeat(1001));

    expect(screen.getByText('1,001 / 1,000 · Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(phone.handleRequest).not.toHaveBeenCalled();
  });
});

describe('failure', () => {
  test('a timeout keeps the message and shows the error', async () => {
    await renderFailedMessage('timeout');

    expect(screen.getByText('sold a shake today')).toBeOnTheScreen();
    expect(screen.getByText('That took too long.')).toBeOnTheScreen();
  });

  test('Retry gets the reply without repeating the message', async () => {
    const phone = await renderFailedMessage('timeout');

    await pressButton('Retry');

    expect(phone.listServerRecords('chatMessage')).toMatchObject([
      { text: 'sold a shake today' },
      { text: REPLY },
    ]);
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('a late response does not reset the card that another phone discarded', async () => {
    const phone = await renderFailedMessage('timeout');
    const [message] = phone.listServerRecords('chatMessage');
    const response = { reply: REPLY, proposedAction: buildReminderAction() };
    const remoteReply = { ...buildReplyMessage(message, response), actionStatus: 'discarded' };
    let resolveResponse;
    phone.handleRequest.mockReturnValue(new Promise((resolve) => (resolveResponse = resolve)));
    await pressButton('Retry');
    await phone.saveRemoteEdits([buildCreate('chatMessage', remoteReply)]);

    await runAndFlush(() => resolveResponse(response));

    expect(screen.getByText('Discarded')).toBeOnTheScreen();
    expect(screen.getAllByText(REPLY)).toHaveLength(1);
  });

  test('a failed message can be retried after a restart', async () => {
    const phone = await renderFailedMessage('internal');
    await phone.restartApp();
    await openChat();

    await pressButton('Retry');

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('a retry on the next day keeps the day that "today" meant', async () => {
    const phone = await renderFailedMessage('network');
    await phone.resumeAt('2027-03-11T09:00:00Z');

    await pressButton('Retry');

    expect(phone.handleRequest).toHaveBeenLastCalledWith(
      expect.objectContaining({ sentAt: '2027-03-10T09:00:00.000Z' }),
    );
  });

  test('a message that cannot be stored stays in the composer', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await renderChat();
    phone.services.keyValueStorage.failWrites();

    await sendMessage('hello');

    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message Lía')).toHaveDisplayValue('hello');
  });
});

describe('connection', () => {
  test('offline disables the composer and keeps the history readable', async () => {
    const phone = await renderChat({ records: { chatMessage: [buildChatMessage({ text: 'hello' })] } });

    await phone.setConnected(false);

    expect(screen.getByPlaceholderText('Assistant needs a connection.')).toBeDisabled();
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  test('an unreachable server disables the composer', async () => {
    const phone = await renderChat();

    await runAndFlush(() => phone.server.setReachable(false));

    expect(screen.getByPlaceholderText('Assistant needs a connection.')).toBeDisabled();
  });

  test('typed text returns with the connection', async () => {
    const phone = await renderChat();
    await enterText('Message Lía', 'sold two');
    await phone.setConnected(false);

    await phone.setConnected(true);

    expect(screen.getByLabelText('Message Lía')).toHaveDisplayValue('sold two');
  });

  test('an expired session disables the composer', async () => {
    const phone = await renderChat();

    await runAndFlush(() => phone.server.expireSessions('rosa@example.com'));

    expect(screen.getByPlaceholderText('Sign in again to chat.')).toBeDisabled();
  });
});

describe('history', () => {
  test('has one separator for each day', async () => {
    const instants = ['2027-03-09T18:00:00.000Z', '2027-03-10T07:00:00.000Z', '2027-03-10T08:00:00.000Z'];

    await renderChat({ records: { chatMessage: instants.map((at) => buildChatMessage({ at })) } });

    expect(screen.getAllByText('Yesterday, March 9')).toHaveLength(1);
    expect(screen.getAllByText('Today, March 10')).toHaveLength(1);
  });

  test('shows a notice in place of a malformed action card', async () => {
    await renderChat({ records: { chatMessage: [buildActionMessage({ type: 'sale' })] } });

    expect(screen.getByText(/^This card can’t be shown/)).toBeOnTheScreen();
  });

  test('shows a message from another phone of the user', async () => {
    const phone = await renderChat();
    const message = { id: generateTestId(), role: 'user', text: 'hello', at: '2027-03-10T09:00:00.000Z' };

    await phone.saveRemoteEdits([buildCreate('chatMessage', message)]);

    expect(screen.getByText('hello')).toBeOnTheScreen();
  });
});
