import { screen } from '@testing-library/react-native';

import { inviteCoOwner, openSetting } from '../../../test/flows/auth';
import { renderApp } from '../../../test/renderApp';
import {
  enterDateTime,
  enterText,
  openMoreScreen,
  pressButton,
  runAndFlush,
  selectChip,
} from '../../../test/screenActions';
import { darkTheme } from '../../constants/theme';

const getServerBusiness = (phone) => phone.listServerRecords('business')[0];

test('saves the business details', async () => {
  const phone = await renderApp();
  await openSetting('Business details');

  await enterText('Business name', 'Vida Plena');
  await enterText('Monthly points goal', '4,000');
  await pressButton('Country, United States');
  await enterText('Search countries', 'mexico');
  await pressButton('Mexico');
  await enterText('Assistant’s name', 'Sol');
  await pressButton('Save');

  expect(getServerBusiness(phone)).toMatchObject({
    name: 'Vida Plena',
    pointsGoal: 4000,
    countryCode: 'MX',
    assistantName: 'Sol',
  });
});

test('saves the notification time', async () => {
  const phone = await renderApp();
  await openMoreScreen('Settings');

  await enterDateTime('Notification time', '07:30');

  expect(getServerBusiness(phone).notifyTime).toBe('07:30');
});

test('saves the restock lead days', async () => {
  await renderApp();
  await openSetting('Restock lead days');

  await pressButton('Increase Days ahead');
  await pressButton('Save');

  expect(screen.getByText('4 days before a product runs out')).toBeOnTheScreen();
});

test('refuses more than 365 restock lead days', async () => {
  await renderApp();
  await openSetting('Restock lead days');

  await enterText('Days ahead', '366');
  await pressButton('Save');

  expect(screen.getByText('Enter 365 or less.')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const phone = await renderApp();
  await openSetting('Language');

  await selectChip('Español');
  await phone.restartApp();

  expect(screen.getByRole('tab', { name: 'Mi día' })).toBeOnTheScreen();
});

test('applies the chosen appearance', async () => {
  await renderApp();
  await openSetting('Appearance');

  await selectChip('Dark');

  expect(screen.getByText('Business details')).toHaveStyle({ color: darkTheme.colors.text });
});

describe('Members', () => {
  test('lists a sent invitation', async () => {
    await renderApp();

    await inviteCoOwner('Luis@Example.com');

    expect(screen.getByText('luis@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Hasn’t joined yet')).toBeOnTheScreen();
  });

  test('refuses to invite a member', async () => {
    await renderApp();

    await inviteCoOwner('rosa@example.com');

    expect(screen.getByText('That person is already a member.')).toBeOnTheScreen();
  });

  test('clears the refusal when the email changes', async () => {
    await renderApp();
    await inviteCoOwner('rosa@example.com');

    await enterText('Email', 'luis@example.com');

    expect(screen.queryByText('That person is already a member.')).not.toBeOnTheScreen();
  });

  test('retries an invitation that failed offline', async () => {
    const phone = await renderApp();
    await phone.setConnected(false);
    await inviteCoOwner();
    await phone.setConnected(true);

    await pressButton('Retry');

    expect(screen.getByText('Invitation sent')).toBeOnTheScreen();
  });

  test('cancels an invitation', async () => {
    await renderApp();
    await inviteCoOwner();

    await pressButton('Manage luis@example.com');
    await pressButton('Cancel invitation');
    await pressButton('Cancel invitation');

    expect(screen.getByText('Invitation cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('luis@example.com')).not.toBeOnTheScreen();
  });

  test('removes a co-owner', async () => {
    const phone = await renderApp();
    await inviteCoOwner();
    await runAndFlush(() => phone.server.signIn('luis@example.com'));

    await pressButton('Manage luis@example.com');
    await pressButton('Remove member');
    await pressButton('Remove member');

    expect(phone.listServerRecords('member')).toMatchObject([{ email: 'rosa@example.com' }]);
  });
});
