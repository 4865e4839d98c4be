import { listChatMessages } from '../../domain/chatMessages';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import ChatIntro from './ChatIntro';
import ChatSkeleton from './ChatSkeleton';
import MessageList from './MessageList';

/** @param {object} props.chat The result of useChat. */
export default function Conversation({ chat }) {
  const messages = useRecords(listChatMessages);
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);

  if (messages.length > 0) {
    return <MessageList messages={messages} chat={chat} />;
  }
  return hasCompletedFirstSync ? <ChatIntro onSend={chat.sendMessage} /> : <ChatSkeleton />;
}
