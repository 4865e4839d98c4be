import { screen } from '@testing-library/react-native';

import { buildContact } from '../../../test/factories';
import { enterEmailedCode, openSetting, renderCoOwnerApp, signIn, signOut } from '../../../test/flows/auth';
import { addContact } from '../../../test/flows/contacts';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton, runAndFlush } from '../../../test/screenActions';
import { ApiError } from '../../services/api/ApiError';

const listMemberEmails = (phone) => phone.listServerRecords('member').map((member) => member.email);

async function addContactOffline(phone) {
  await phone.setConnected(false);
  await addContact({ name: 'Nora Vidal' });
}

async function renewSession(phone, email) {
  await pressButton('Sign in');
  await pressButton('Send code');
  await enterEmailedCode(phone, email);
}

describe('expired session', () => {
  async function renderExpiredAppWithChange() {
    const phone = await renderApp();
    await runAndFlush(() => phone.server.expireSessions('rosa@example.com'));
    await addContact({ name: 'Nora Vidal' });
    return phone;
  }

  test('keeps saving changes', async () => {
    await renderExpiredAppWithChange();

    expect(screen.getByText('Session ended · 1 pending change')).toBeOnTheScreen();
  });

  test('sends the queue after signing in again', async () => {
    const phone = await renderExpiredAppWithChange();

    await renewSession(phone, 'rosa@example.com');

    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Nora Vidal' }]);
  });

  test('returns to the same screen after signing in again', async () => {
    const phone = await renderExpiredAppWithChange();

    await renewSession(phone, 'rosa@example.com');

    expect(screen.getByRole('button', { name: 'Nora Vidal' })).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('sends pending changes before it asks for confirmation', async () => {
    const phone = await renderApp();
    const pushChanges = jest.spyOn(phone.services.api, 'pushChanges');
    pushChanges.mockRejectedValue(new ApiError({ code: 'network' }));
    await addContact({ name: 'Nora Vidal' });
    await openMoreScreen('Settings');
    pushChanges.mockRestore();

    await pressButton('Sign out');

    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Nora Vidal' }]);
    expect(screen.getByText('You can come back any time with a new code.')).toBeOnTheScreen();
  });

  test('warns with the count of unsent changes', async () => {
    await addContactOffline(await renderApp());

    await openSetting('Sign out');

    expect(screen.getByText(/^1 change hasn’t been sent\. It will only be sent if/)).toBeOnTheScreen();
  });

  test('leaves no screen of the previous user for the next one', async () => {
    const phone = await renderApp({
      records: { contact: [buildContact({ name: 'Nora Vidal', type: 'prospect' })] },
    });
    phone.server.seedBusiness({ email: 'marta@example.com' });

    await signOut();
    await signIn(phone, 'marta@example.com');

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
    expect(screen.queryByText('Nora Vidal', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('removed member', () => {
  async function renderRemovedAppWithChange() {
    const phone = await renderCoOwnerApp();
    await addContactOffline(phone);
    phone.server.removeMember(phone.ownerPhone.session, 'luis@example.com');
    await phone.setConnected(true);
    return phone;
  }

  test('sees the unsent changes', async () => {
    await renderRemovedAppWithChange();

    expect(screen.getByText('You no longer have access')).toBeOnTheScreen();
    expect(screen.getByText('Nora Vidal')).toBeOnTheScreen();
  });

  test('no longer sees the snackbar of the business', async () => {
    const phone = await renderCoOwnerApp({ records: { contact: [buildContact({ type: 'prospect' })] } });
    await pressButton(/^Mark contacted/);

    await runAndFlush(() => phone.server.removeMember(phone.ownerPhone.session, 'luis@example.com'));

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('learns of the removal when signing in again after an expiry', async () => {
    const phone = await renderCoOwnerApp();
    await runAndFlush(() => phone.server.expireSessions('luis@example.com'));
    phone.server.removeMember(phone.ownerPhone.session, 'luis@example.com');

    await renewSession(phone, 'luis@example.com');

    expect(screen.getByText('You no longer have access')).toBeOnTheScreen();
  });

  test('clears the local copy', async () => {
    const { services, ownerPhone } = await renderRemovedAppWithChange();

    await pressButton('Clear my copy and sign out');

    const storageKeys = await services.keyValueStorage.getAllKeys();
    expect(storageKeys.filter((key) => key.includes(ownerPhone.session.business.id))).toEqual([]);
  });
});

describe('co-owner', () => {
  test.each([
    ['Leave business', 'You left the business'],
    ['Delete account', 'Your account was deleted'],
  ])('is no longer a member after %s', async (label, expectedMessage) => {
    const { ownerPhone } = await renderCoOwnerApp();

    await openSetting(label);
    await pressButton(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listMemberEmails(ownerPhone)).toEqual(['rosa@example.com']);
  });

  test('is warned that leaving loses unsent changes', async () => {
    await addContactOffline(await renderCoOwnerApp());

    await openSetting('Leave business');

    expect(
      screen.getByText('1 change hasn’t been sent and will be lost if you leave now.'),
    ).toBeOnTheScreen();
  });

  test('cannot leave while offline', async () => {
    const phone = await renderCoOwnerApp();
    await phone.setConnected(false);

    await openSetting('Leave business');
    await pressButton('Leave business');

    expect(screen.getByText("Can't connect. Check your internet.")).toBeOnTheScreen();
  });
});

describe('Delete account of the owner', () => {
  async function deleteAccount(typedName) {
    await openSetting('Delete account');
    await enterText('Business name', typedName);
    await pressButton('Delete everything');
  }

  test('refuses another name', async () => {
    await renderApp();

    await deleteAccount('Rosa');

    expect(screen.getByText('That isn’t your business’s name.')).toBeOnTheScreen();
  });

  test('erases the business when its name is typed with any case or apostrophe', async () => {
    const { server } = await renderApp();

    await deleteAccount("rosa's wellness");

    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
    expect(server.signIn('rosa@example.com').business).toBeNull();
  });

  test('offers an export first', async () => {
    await renderApp({ records: { contact: [buildContact()] } });
    await openSetting('Delete account');

    await pressButton('Export your data first');

    expect(screen.getByRole('checkbox', { name: 'Contacts' })).toBeChecked();
  });
});
