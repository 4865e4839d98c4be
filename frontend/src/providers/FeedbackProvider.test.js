import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { advanceTimers, pressButton } from '../../test/screenActions';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { useConfirm } from '../hooks/useConfirm';
import { useSnackbar } from '../hooks/useSnackbar';

jest.useFakeTimers();

function FeedbackButtons({ actions, onResult = jest.fn() }) {
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();
  return (
    <>
      <Button label="Save" onPress={() => showSnackbar({ message: 'Sale saved', actions })} />
      <Button
        label="Remove"
        onPress={() => {
          confirm({ title: 'Delete sale?', confirmLabel: 'Delete' }).then(onResult);
        }}
      />
    </>
  );
}

function buildSheet(props) {
  return (
    <Sheet isVisible title="Payment" {...props}>
      <FeedbackButtons />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (name, expected) => {
  const onResult = jest.fn();
  await renderComponent(<FeedbackButtons onResult={onResult} />);
  await pressButton('Remove');

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('a snackbar action runs and dismisses the snackbar', async () => {
  const onUndo = jest.fn();
  const actions = [
    { label: 'Share', onPress: jest.fn() },
    { label: 'Undo', onPress: onUndo },
  ];
  await renderComponent(<FeedbackButtons actions={actions} />);
  await pressButton('Save');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Sale saved')).not.toBeOnTheScreen();
});

test('a snackbar is dismissed after its timeout', async () => {
  await renderComponent(<FeedbackButtons />);
  await pressButton('Save');

  await advanceTimers(5000);

  expect(screen.queryByText('Sale saved')).not.toBeOnTheScreen();
});

test('a snackbar renders inside the modal window of an open sheet', async () => {
  await renderComponent(buildSheet());

  await pressButton('Save');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Sale saved')).toBeOnTheScreen();
});

test('a snackbar shown from a sheet stays after the sheet closes', async () => {
  await renderComponent(buildSheet());
  await pressButton('Save');

  await screen.rerenderAsync(buildSheet({ isVisible: false }));

  expect(screen.getByText('Sale saved')).toBeOnTheScreen();
});

test('Android back closes a confirmation and keeps the sheet under it', async () => {
  const onClose = jest.fn();
  await renderComponent(buildSheet({ onClose }));
  await pressButton('Remove');

  await fireEventAsync(screen.getByText('Delete sale?'), 'requestClose');

  expect(screen.queryByText('Delete sale?')).not.toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
