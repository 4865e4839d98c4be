import { Screen, ScreenHeader } from '../../components';

export default function ContactsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Contacts" />
    </Screen>
  );
}
