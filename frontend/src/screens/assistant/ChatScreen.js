import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Avatar, HeaderTitle, Screen, ScreenHeader } from '../../components';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useBusiness } from '../../hooks/useBusiness';
import SyncBanner from '../shared/SyncBanner';
import ChatFooter from './ChatFooter';
import Conversation from './Conversation';
import { useChat } from './useChat';

export default function ChatScreen() {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();
  const chat = useChat();
  const tabBarInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader
        titleContent={
          <HeaderTitle
            leading={<Avatar icon="sparkles" tone="orange" />}
            title={assistantName}
            subtitle={t('subtitle')}
          />
        }
      />
      {/* The keyboard covers the tab bar, so it may also cover the inset that ChatFooter leaves for it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-tabBarInset} style={styles.body}>
        <SyncBanner style={styles.banner} />
        <Conversation chat={chat} />
        <ChatFooter onSend={chat.sendMessage} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
});
