import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import ProgressBar from './ProgressBar';

test.each([
  [0.648, 65],
  [1.4, 100],
  [-0.2, 0],
  [NaN, 0],
])('reports the progress %d as %i percent', async (progress, expected) => {
  await renderComponent(<ProgressBar label="Points" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Points' })).toHaveAccessibilityValue({ now: expected });
});
