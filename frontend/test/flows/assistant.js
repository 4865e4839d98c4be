/** Steps through the chat. The fake server parses nothing, so each message comes with its response. */
import { enterText, openTab, pressButton } from '../screenActions';

export async function openChat() {
  await openTab('Lía');
}

export async function sendMessage(text) {
  await enterText('Message Lía', text);
  await pressButton('Send');
}

/** Opens the chat and sends `text`, to which the server responds with `proposedAction` or `query`. */
export async function askAssistant(phone, { text = 'A request', ...response }) {
  phone.server.setAssistantReply({ reply: 'Here it is.', ...response });
  await openChat();
  await sendMessage(text);
}
