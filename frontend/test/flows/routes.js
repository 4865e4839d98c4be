import { screen } from '@testing-library/react-native';

import MyDayScreen from '../../src/screens/myDay/MyDayScreen';
import { runAndFlush } from '../screenActions';

/** Opens a route directly, without rendering the screens that lead to it. */
export async function openRoute(name, params) {
  const { navigation } = screen.UNSAFE_getByType(MyDayScreen).props;
  await runAndFlush(() => navigation.navigate(name, params, { pop: true }));
}
