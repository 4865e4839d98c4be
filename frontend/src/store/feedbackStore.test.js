import { createFeedbackStore } from './feedbackStore';

test('the timeout of a replaced snackbar does not dismiss its successor', () => {
  const { getState } = createFeedbackStore();
  getState().showSnackbar({ message: 'Sale saved' });
  const replacedId = getState().snackbar.id;
  getState().showSnackbar({ message: 'Sale deleted' });

  getState().dismissSnackbar(replacedId);

  expect(getState().snackbar.message).toBe('Sale deleted');
});

test('a second confirmation cancels the first', async () => {
  const { confirm } = createFeedbackStore().getState();
  const firstResult = confirm({ title: 'Delete sale?' });

  confirm({ title: 'Delete sale?' });

  await expect(firstResult).resolves.toBe(false);
});

test('removing a bottom bar keeps another of the same height', () => {
  const { getState } = createFeedbackStore();
  getState().registerBottomBar(96);
  const unregister = getState().registerBottomBar(96);

  unregister();

  expect(getState().bottomBars).toEqual([{ height: 96 }]);
});
