import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../components';
import { spacing } from '../../constants/theme';
import { isFirstOfDay, isUnanswered, listChatRows } from '../../domain/chatMessages';
import { toLocalDate } from '../../utils/dates';
import DaySeparator from './DaySeparator';
import MessageBubble from './MessageBubble';
import MessageCard from './MessageCard';
import ReplyStatus from './ReplyStatus';
import { useLastRowScroll } from './useLastRowScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

/** @param {object} props.chat The result of useChat. */
export default function MessageList({ messages, chat }) {
  const rows = listChatRows(messages);
  const { listRef, handleScroll, handleResize } = useLastRowScroll(rows);

  function renderContent({ type, messageIndex }) {
    const message = messages[messageIndex];
    if (type === 'card') {
      // The key resets a card's state when the list recycles this row for another message.
      return (
        <View key={message.id} style={styles.card}>
          <MessageCard message={message} />
        </View>
      );
    }
    return (
      <>
        {isFirstOfDay(messages, messageIndex) && <DaySeparator date={toLocalDate(message.at)} />}
        <MessageBubble message={message} />
        {isUnanswered(messages, messageIndex) && (
          <ReplyStatus status={chat.getRequestStatus(message)} onRetry={() => chat.requestReply(message)} />
        )}
      </>
    );
  }

  function renderRow({ item: row }) {
    const isLast = row === rows.at(-1);
    return (
      <View onLayout={() => isLast && handleResize()} style={[styles.row, isLast && styles.lastRow]}>
        {renderContent(row)}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onScroll={handleScroll}
      onLayout={handleResize}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      automaticallyAdjustKeyboardInsets={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The rows hold the padding, because scrollToIndex stops at the end of the last row.
  content: { paddingTop: 0, paddingBottom: 0 },
  row: { gap: spacing.sm, paddingTop: spacing.cardGap },
  lastRow: { paddingBottom: spacing.md },
  card: { width: '100%', maxWidth: 328 },
});
