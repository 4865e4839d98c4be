import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import Avatar from './Avatar';

test.each([
  ['Ana Robles Díaz', 'AR'],
  ['ana robles', 'AR'],
  ['María de los Ángeles', 'MÁ'],
  ['🌸 Lupita (gym)', 'LG'],
  ['Ñeca', 'Ñ'],
])('shows the initials of %s as %s', async (name, expected) => {
  await renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
