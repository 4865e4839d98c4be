import { screen } from '@testing-library/react-native';

import { buildContact } from '../factories';
import { inviteCoOwner, openSetting, renderCoOwnerApp, renderSignedOutApp, signIn } from '../flows/auth';
import { closeApp, renderApp } from '../renderApp';
import { openTab, pressButton } from '../screenActions';

test('check 9: an invited user signs in and sees the same contacts', async () => {
  const { server, clock } = await renderApp({ records: { contact: [buildContact({ name: 'Ana Robles' })] } });
  await inviteCoOwner('luis@example.com');
  await closeApp();

  const phone = await renderSignedOutApp({ server, clock });
  await signIn(phone, 'luis@example.com');
  await pressButton('Continue');
  await openTab('Contacts');

  expect(screen.getByRole('button', { name: 'Ana Robles' })).toBeOnTheScreen();
});

test('check 9: the co-owner cannot remove members', async () => {
  await renderCoOwnerApp();

  await openSetting('Members');

  expect(screen.getByText('rosa@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Only the owner can invite or remove members.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Manage / })).not.toBeOnTheScreen();
});
