import { Screen, ScreenHeader } from '../../components';

export default function ChatScreen() {
  return (
    <Screen>
      <ScreenHeader title="Chat" />
    </Screen>
  );
}
