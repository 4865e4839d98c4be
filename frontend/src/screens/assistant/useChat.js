import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { buildReplyMessage, buildUserMessage, getSentAt, hasReply } from '../../domain/chatMessages';
import { buildCreate } from '../../domain/edits';
import { useAuthenticatedApi } from '../../hooks/useAuthenticatedApi';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSyncActions } from '../../hooks/useSyncActions';
import { ApiError, isUnreachableError } from '../../services/api/ApiError';

/**
 * A user message is stored before its request starts, so a failure or a restart does not lose its text.
 *
 * - `sendMessage(text)` resolves to false when storing the message fails, and does not wait for the reply. It
 *   ignores a `text` whose reply is pending, so a double tap sends once.
 * - `requestReply(message)` sends a stored message again.
 * - `getRequestStatus(message)` is 'pending', 'timeout' or 'failed' for a message that has no reply.
 */
export function useChat() {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { clock, generateId, localization } = useServices();
  const { syncNow } = useSyncActions();
  const businessStore = useBusinessStore();
  const callApi = useAuthenticatedApi();
  const showSnackbar = useSnackbar();
  const clearFeedback = useFeedback((feedback) => feedback.clearFeedback);
  const [statusesByMessageId, setStatusesByMessageId] = useState({});
  const pendingTextsRef = useRef(new Set());

  const saveMessage = (message) => businessStore.saveEdits([buildCreate('chatMessage', message)]);
  const getRequestStatus = (message) => statusesByMessageId[message.id] ?? 'failed';

  function setRequestStatus(message, status) {
    setStatusesByMessageId((statuses) => ({ ...statuses, [message.id]: status }));
  }

  async function saveReply(message, response) {
    // A second save would reset the `actionStatus` and selections of a reply that another device stored.
    if (!hasReply(businessStore.getState().records, message)) {
      await saveMessage(buildReplyMessage(message, response));
      AccessibilityInfo.announceForAccessibility(response.reply);
    }
  }

  async function requestReply(message) {
    const request = {
      text: message.text,
      locale: languageTag,
      timeZone: localization.getTimeZone(),
      sentAt: getSentAt(message, clock.getTime()),
    };
    setRequestStatus(message, 'pending');
    try {
      const response = await callApi((api, token) => api.sendAssistantMessage(token, request));
      await saveReply(message, response);
    } catch (error) {
      if (isUnreachableError(error)) {
        // A sync cycle updates `isOffline`, which disables the composer until the server responds again.
        syncNow();
      } else if (!(error instanceof ApiError)) {
        console.warn(`saving the reply to chat message ${message.id} failed`, error);
      }
      setRequestStatus(message, error.code === 'timeout' ? 'timeout' : 'failed');
    }
  }

  async function sendMessage(text) {
    const pendingTexts = pendingTextsRef.current;
    if (pendingTexts.has(text)) {
      return true;
    }
    pendingTexts.add(text);
    const message = buildUserMessage(
      businessStore.getState().records,
      { id: generateId(), text },
      clock.getTime(),
    );
    // The snackbar of an earlier card would seem to be about the next one.
    clearFeedback();
    // Set before the save, so that the first render of the message does not show a failure.
    setRequestStatus(message, 'pending');
    try {
      await saveMessage(message);
    } catch (error) {
      console.warn(`saving chat message ${message.id} failed`, error);
      showSnackbar({ message: t('saveFailed') });
      pendingTexts.delete(text);
      return false;
    }
    requestReply(message).finally(() => pendingTexts.delete(text));
    return true;
  }

  return { sendMessage, requestReply, getRequestStatus };
}
