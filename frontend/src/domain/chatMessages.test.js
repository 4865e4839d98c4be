import { buildChatMessage, buildRecords, generateTestId } from '../../test/factories';
import {
  buildReplyMessage,
  buildUserMessage,
  getSentAt,
  hasReply,
  isFirstOfDay,
  isUnanswered,
  listChatMessages,
} from './chatMessages';

const NOW_MS = Date.parse('2027-03-10T09:00:00.000Z');

test('a late reply sorts directly after its message', () => {
  const first = buildChatMessage({ text: 'first', at: '2027-03-10T09:00:00.000Z' });
  const second = buildChatMessage({ text: 'second', at: '2027-03-10T09:00:00.001Z' });
  const reply = buildReplyMessage(first, { reply: 'reply' });

  const messages = listChatMessages(buildRecords({ chatMessage: [second, reply, first] }));

  expect(messages.map(({ text }) => text)).toEqual(['first', 'reply', 'second']);
});

test('the id of a reply is the id of its message with UUID version 8', () => {
  const message = buildChatMessage({ id: '3f2b8c1e-7d44-4a09-9b6e-5c0d1e2f3a4b' });

  const reply = buildReplyMessage(message, { reply: 'reply' });

  expect(reply.id).toBe('3f2b8c1e-7d44-8a09-9b6e-5c0d1e2f3a4b');
});

test('a stored reply whose id is not derived counts as the reply to its message', () => {
  const message = buildChatMessage();
  const reply = buildChatMessage({ role: 'assistant', at: message.at });
  const records = buildRecords({ chatMessage: [message, reply] });

  expect(hasReply(records, message)).toBe(true);
});

test('a new message sorts after one from a device whose clock is ahead', () => {
  const records = buildRecords({ chatMessage: [buildChatMessage({ at: '2027-03-10T11:00:00.000Z' })] });

  const message = buildUserMessage(records, { id: generateTestId(), text: 'hello' }, NOW_MS);

  expect(message.at).toBe('2027-03-10T11:00:00.001Z');
});

test('sentAt is never later than the current time', () => {
  expect(getSentAt({ at: '2027-03-11T11:00:00.001Z' }, NOW_MS)).toBe('2027-03-10T09:00:00.000Z');
});

test('only a user message without a reply after it is unanswered', () => {
  const messages = ['user', 'user', 'assistant', 'user'].map((role) => buildChatMessage({ role }));

  expect(messages.map((_, index) => isUnanswered(messages, index))).toEqual([true, false, false, true]);
});

test('a day starts at local midnight', () => {
  setTimeZone('America/Mexico_City');
  const instants = ['2027-01-31T23:00:00.000Z', '2027-02-01T03:30:00.000Z', '2027-02-01T06:00:00.000Z'];
  const messages = instants.map((at) => buildChatMessage({ at }));

  expect(messages.map((_, index) => isFirstOfDay(messages, index))).toEqual([true, false, true]);
});
