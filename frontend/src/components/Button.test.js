import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import Button from './Button';

test.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ isDisabled: true }, 0],
])('a press with %j calls onPress %i times', async (props, expectedCount) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
