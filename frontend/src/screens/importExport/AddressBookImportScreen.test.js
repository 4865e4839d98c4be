import { screen } from '@testing-library/react-native';

import { buildContact } from '../../../test/factories';
import { createFakeAddressBook } from '../../../test/fakes/addressBook';
import { createSignedInPhone, launchApp } from '../../../test/renderApp';
import {
  enterText,
  openMoreScreen,
  pressButton,
  pressElement,
  runAndFlush,
  selectChip,
} from '../../../test/screenActions';

const INES = { id: '1', name: 'Inés Peña', phones: ['(202) 555-0143', '202 555 0144'] };
const GREG = { id: '2', name: 'Greg Tanaka', phones: ['555-0111'] };

async function openAddressBook({ records, ...addressBookOptions } = {}) {
  const phone = await createSignedInPhone({ records });
  const addressBook = createFakeAddressBook({
    access: 'granted',
    entries: [INES, GREG],
    ...addressBookOptions,
  });
  await launchApp({ ...phone.services, addressBook });
  await openMoreScreen('Import and export');
  await pressButton('Phone contacts');
  return { ...phone, addressBook };
}

test('imports only the selected person, with the chosen type', async () => {
  const phone = await openAddressBook();

  await selectChip('Partner');
  await pressElement(screen.getByRole('checkbox', { name: 'Inés Peña' }));
  await pressButton('Continue with 1 contact');
  await pressButton('Import 1 contact');

  expect(phone.listServerRecords('contact')).toMatchObject([
    { name: 'Inés Peña', type: 'partner', phone: '+12025550143', notes: '202 555 0144' },
  ]);
});

test('skips a person who is already a contact', async () => {
  await openAddressBook({ records: { contact: [buildContact({ name: 'Greg Tanaka', notes: 'Gym' })] } });

  await pressButton('Select all');
  await pressButton('Continue with 2 contacts');

  expect(screen.getByRole('radio', { name: 'Duplicate, 1' })).toBeOnTheScreen();
});

test('searches without regard to case and accents', async () => {
  await openAddressBook();

  await enterText('Search name or phone', 'PENA');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Inés Peña/);
});

test('keeps the selection after going back from the preview', async () => {
  await openAddressBook();
  await pressButton('Select all');
  await pressButton('Continue with 2 contacts');

  await pressButton('Back');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('lists the contacts once the user grants access', async () => {
  await openAddressBook({ access: 'requestable' });

  await pressButton('Continue');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('offers the system settings when the user denies access', async () => {
  const phone = await openAddressBook({ access: 'requestable', requestResult: 'blocked' });

  await pressButton('Continue');
  await pressButton('Open settings');

  expect(phone.services.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('notices access that was granted in the system settings', async () => {
  const phone = await openAddressBook({ access: 'blocked' });

  phone.addressBook.setAccess('granted');
  await runAndFlush(phone.services.appState.enterForeground);

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('lets the user share more contacts when access is limited', async () => {
  await openAddressBook({ access: 'limited', entries: [INES], unsharedEntries: [GREG] });

  await pressButton('Share more');

  expect(screen.getByRole('checkbox', { name: 'Greg Tanaka' })).toBeOnTheScreen();
});

test('does not count a selected person who has left the address book', async () => {
  const phone = await openAddressBook();
  await pressButton('Select all');

  jest.spyOn(phone.addressBook, 'listEntries').mockResolvedValue([INES]);
  await runAndFlush(phone.services.appState.enterForeground);

  expect(screen.getByRole('button', { name: 'Continue with 1 contact' })).toBeOnTheScreen();
});
