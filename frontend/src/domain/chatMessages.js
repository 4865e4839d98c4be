import { weakMapMemoize } from 'reselect';

import { compareValues } from '../utils/collections';
import { toIsoString, toLocalDate } from '../utils/dates';
import { listRecords } from './records';

const ROLE_ORDER = { user: 0, assistant: 1 };
const UUID_VERSION_INDEX = 14;

function compareMessages(left, right) {
  return (
    compareValues(left.at, right.at) ||
    compareValues(ROLE_ORDER[left.role], ROLE_ORDER[right.role]) ||
    compareValues(left.id, right.id)
  );
}

const getSortedMessages = weakMapMemoize((messages) => [...messages].sort(compareMessages));

/** Returns the conversation, oldest first. */
export function listChatMessages(records) {
  return getSortedMessages(listRecords(records, 'chatMessage'));
}

/**
 * Returns a list row for each message, followed by one for its card if it has one.
 *
 * @returns {{key: string, type: 'bubble' | 'card', messageIndex: number}[]}
 */
export const listChatRows = weakMapMemoize((messages) =>
  messages.flatMap(({ id, proposedAction, query }, messageIndex) => {
    const types = proposedAction || query ? ['bubble', 'card'] : ['bubble'];
    return types.map((type) => ({ key: `${type}:${id}`, type, messageIndex }));
  }),
);

export function isFirstOfDay(messages, index) {
  return index === 0 || toLocalDate(messages[index].at) !== toLocalDate(messages[index - 1].at);
}

export function isUnanswered(messages, index) {
  return messages[index].role === 'user' && messages[index + 1]?.role !== 'assistant';
}

/**
 * Returns the version 4 UUID `userMessageId` as version 8 (custom), which no generated id has. Two devices that
 * retry one message therefore write the same reply, and its action saves one record.
 */
function getReplyId(userMessageId) {
  return `${userMessageId.slice(0, UUID_VERSION_INDEX)}8${userMessageId.slice(UUID_VERSION_INDEX + 1)}`;
}

/** Compares `at`, as the order of the conversation does, because a stored reply can have any id. */
export function hasReply(records, userMessage) {
  return listChatMessages(records).some(({ role, at }) => role === 'assistant' && at === userMessage.at);
}

/** The message sorts last even when the previous one came from a device whose clock is ahead of `nowMs`. */
export function buildUserMessage(records, { id, text }, nowMs) {
  const lastMessage = listChatMessages(records).at(-1);
  const atMs = lastMessage ? Math.max(nowMs, Date.parse(lastMessage.at) + 1) : nowMs;
  return { id, role: 'user', text, at: toIsoString(atMs) };
}

/** Returns the instant that relative dates in `message` count from, which a retry on a later day keeps. */
export function getSentAt(message, nowMs) {
  return toIsoString(Math.min(Date.parse(message.at), nowMs));
}

/** A reply has the `at` of `userMessage`, so it sorts directly after it however late it arrives. */
export function buildReplyMessage(userMessage, { reply, proposedAction, query }) {
  return {
    id: getReplyId(userMessage.id),
    role: 'assistant',
    text: reply,
    at: userMessage.at,
    proposedAction,
    actionStatus: proposedAction && 'proposed',
    query,
  };
}
