import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import ActionSheet from './ActionSheet';

async function pressInActionSheet(name) {
  const onShare = jest.fn();
  const props = { actions: [{ label: 'Share', onPress: onShare }], onClose: jest.fn() };
  await renderComponent(<ActionSheet isVisible {...props} />);
  await fireEventAsync.press(screen.getByRole('button', { name }));
  return { onShare, hideSheet: () => screen.rerenderAsync(<ActionSheet isVisible={false} {...props} />) };
}

test('does not run the chosen action while the sheet is on screen', async () => {
  const { onShare } = await pressInActionSheet('Share');

  expect(onShare).not.toHaveBeenCalled();
});

test('runs the chosen action once the sheet is hidden', async () => {
  const { onShare, hideSheet } = await pressInActionSheet('Share');

  await hideSheet();

  expect(onShare).toHaveBeenCalledTimes(1);
});

test('runs no action when it is closed without a choice', async () => {
  const { onShare, hideSheet } = await pressInActionSheet('Close');

  await hideSheet();

  expect(onShare).not.toHaveBeenCalled();
});
