import { screen } from '@testing-library/react-native';

import { createBusiness, renderSignedOutApp, signIn } from '../flows/auth';

test('check 1: a fresh install with a new account shows "Nothing due today"', async () => {
  const phone = await renderSignedOutApp();

  await signIn(phone);
  await createBusiness();

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});
