import { Screen, ScreenHeader } from '../../components';

export default function MyDayScreen() {
  return (
    <Screen>
      <ScreenHeader title="MyDay" />
    </Screen>
  );
}
