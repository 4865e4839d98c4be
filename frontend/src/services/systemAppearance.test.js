import { Appearance } from 'react-native';

import { systemAppearance } from './systemAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemAppearance.setColorScheme(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
