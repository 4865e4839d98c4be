import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import AppText from './AppText';
import Sheet from './Sheet';

function buildSheet(props) {
  return (
    <Sheet isVisible title="Log use" {...props}>
      <AppText>Vanilla Shake</AppText>
    </Sheet>
  );
}

test('renders no content while it is not visible', async () => {
  await renderComponent(buildSheet({ isVisible: false }));

  expect(screen.queryByText('Vanilla Shake')).not.toBeOnTheScreen();
});

test('the close button calls onClose', async () => {
  const onClose = jest.fn();
  await renderComponent(buildSheet({ onClose }));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android back calls onClose', async () => {
  const onClose = jest.fn();
  await renderComponent(buildSheet({ onClose }));

  await fireEventAsync(screen.getByText('Vanilla Shake'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls only the latest onClosed after it is hidden', async () => {
  const staleOnClosed = jest.fn();
  const onClosed = jest.fn();
  await renderComponent(buildSheet({ onClosed: staleOnClosed }));
  await screen.rerenderAsync(buildSheet({ onClosed }));

  await screen.rerenderAsync(buildSheet({ onClosed, isVisible: false }));

  expect(staleOnClosed).not.toHaveBeenCalled();
  expect(onClosed).toHaveBeenCalledTimes(1);
});
