import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components';
import { spacing } from '../../constants/theme';
import { isFirstOfDay, isUnanswered } from '../../domain/chatMessages';
import { toLocalDate } from '../../utils/dates';
import DaySeparator from './DaySeparator';
import Message from './Message';
import ReplyStatus from './ReplyStatus';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getItemType = ({ proposedAction, query, role }) => proposedAction?.type ?? query?.type ?? role;

/** @param {object} props.chat The result of useChat. */
export default function MessageList({ messages, chat }) {
  const listRef = useRef(null);
  const lastMessageId = messages.at(-1).id;

  // SCROLL_ANCHORING follows a new message only when the list is already near its end.
  useEffect(() => {
    listRef.current.scrollToEnd({ animated: true });
  }, [lastMessageId]);

  function renderItem({ item: message, index }) {
    return (
      <View style={styles.item}>
        {isFirstOfDay(messages, index) && <DaySeparator date={toLocalDate(message.at)} />}
        <Message message={message} />
        {isUnanswered(messages, index) && (
          <ReplyStatus status={chat.getRequestStatus(message)} onRetry={() => chat.requestReply(message)} />
        )}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      automaticallyAdjustKeyboardInsets={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  item: { gap: spacing.sm, paddingBottom: spacing.md },
});
