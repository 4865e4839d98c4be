import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildContact } from '../../../test/factories';
import { createCoOwnerPhone, openSetting } from '../../../test/flows/auth';
import { openContactDetail } from '../../../test/flows/contacts';
import { fillProductForm, openNewProductForm, saveProduct } from '../../../test/flows/inventory';
import { closeApp, launchApp, renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/screenActions';
import { ApiError } from '../../services/api/ApiError';

async function openContactForm() {
  const phone = await renderApp({ records: { contact: [buildContact({ name: 'Ana Robles' })] } });
  await openContactDetail('Ana Robles');
  await pressButton('Edit');
  return phone;
}

async function selectPhotoAction(label) {
  await pressButton(/^(Add|Change) photo/);
  await pressButton(label);
}

async function takePhoto(phone, content) {
  phone.services.photoPicker.takePhoto.mockResolvedValueOnce({
    status: 'picked',
    bytes: Buffer.from(content),
  });
  await selectPhotoAction('Take photo');
}

/** Starts on the contact form and ends on the Contacts tab. */
async function savePhoto(phone, content) {
  await takePhoto(phone, content);
  await pressButton('Save contact');
  await pressButton('Back');
}

/** Returns the content of each photo in the button `name`. Photos are decorative, so they have no role. */
function listShownPhotos(phone, name) {
  const images = within(screen.getByRole('button', { name })).UNSAFE_queryAllByType(Image);
  return images.map((image) => phone.services.photoFiles.readContent(image.props.source.uri));
}

describe('a photo taken offline', () => {
  async function savePhotoOffline() {
    const phone = await openContactForm();
    await phone.setConnected(false);
    await savePhoto(phone, 'portrait');
    return phone;
  }

  test('shows in the list after a restart', async () => {
    const phone = await savePhotoOffline();

    await phone.restartApp();
    await openTab('Contacts');

    expect(listShownPhotos(phone, 'Ana Robles')).toEqual(['portrait']);
  });

  test('is uploaded after a restart once the connection returns', async () => {
    const phone = await savePhotoOffline();
    await phone.restartApp();

    await phone.setConnected(true);

    expect(phone.server.listPhotoContents(phone.session)).toEqual(['portrait']);
  });
});

describe('a photo whose upload fails', () => {
  async function saveUnsentPhoto() {
    const phone = await openContactForm();
    jest.spyOn(phone.services.api, 'uploadPhoto').mockRejectedValue(new ApiError({ code: 'timeout' }));
    await savePhoto(phone, 'portrait');
  }

  test('shows as waiting on Sync status', async () => {
    await saveUnsentPhoto();

    await openSetting('Sync status');

    expect(screen.getByText('Contact photo')).toBeOnTheScreen();
    expect(screen.queryByText('Up to date')).not.toBeOnTheScreen();
  });

  test('is counted in the sign-out warning', async () => {
    await saveUnsentPhoto();

    await openSetting('Sign out');

    expect(screen.getByText(/^1 change hasn’t been sent/)).toBeOnTheScreen();
  });
});

test('the co-owner’s phone downloads a photo and then shows it offline', async () => {
  const ownerPhone = await openContactForm();
  await savePhoto(ownerPhone, 'portrait');
  await closeApp();
  const coOwnerPhone = await createCoOwnerPhone(ownerPhone);
  await launchApp(coOwnerPhone.services);

  await coOwnerPhone.setConnected(false);
  await coOwnerPhone.restartApp();
  await openTab('Contacts');

  expect(listShownPhotos(coOwnerPhone, 'Ana Robles')).toEqual(['portrait']);
});

test('a new product shows its photo in the list', async () => {
  const phone = await renderApp();
  await openNewProductForm();
  await fillProductForm({ name: 'Vanilla Shake' });
  await takePhoto(phone, 'jar');

  await saveProduct();

  expect(listShownPhotos(phone, 'Vanilla Shake')).toEqual(['jar']);
});

test('a second photo replaces the first in the form', async () => {
  const phone = await openContactForm();
  await takePhoto(phone, 'first');

  await takePhoto(phone, 'second');

  expect(listShownPhotos(phone, 'Change photo')).toEqual(['second']);
});

test('cancelling the picker keeps the photo', async () => {
  const phone = await openContactForm();
  await takePhoto(phone, 'portrait');

  await selectPhotoAction('Choose from your photos');

  expect(listShownPhotos(phone, 'Change photo')).toEqual(['portrait']);
});

test('Remove photo clears the record’s photo and deletes its file', async () => {
  const phone = await openContactForm();
  await takePhoto(phone, 'portrait');
  await pressButton('Save contact');
  await pressButton('Edit');

  await selectPhotoAction('Remove photo');
  await pressButton('Save contact');

  expect(phone.listServerRecords('contact')).toMatchObject([{ photoId: null }]);
  expect(phone.services.photoFiles.listContents()).toEqual([]);
});

test('the photo of a discarded form is never uploaded, and is deleted at the next launch', async () => {
  const phone = await openContactForm();
  await takePhoto(phone, 'portrait');
  await pressButton('Close');
  await pressButton('Discard');

  await phone.restartApp();

  expect(phone.server.listPhotoContents(phone.session)).toEqual([]);
  expect(phone.services.photoFiles.listContents()).toEqual([]);
});

test('the form is not saved while a photo is being resized', async () => {
  const phone = await openContactForm();
  phone.services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await selectPhotoAction('Take photo');

  await pressButton('Save contact');

  expect(screen.getByText('Wait for the photo to appear, then save.')).toBeOnTheScreen();
});

test('a denied camera permission leads to the system settings', async () => {
  const phone = await openContactForm();
  phone.services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await selectPhotoAction('Take photo');

  await pressButton('Open settings');

  expect(phone.services.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a photo that cannot be stored shows an error and keeps the previous one', async () => {
  const phone = await openContactForm();
  await takePhoto(phone, 'first');
  jest.spyOn(phone.services.photoFiles, 'writePhoto').mockRejectedValue(new Error('disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await takePhoto(phone, 'second');

  expect(screen.getByText(/^Couldn’t add that photo/)).toBeOnTheScreen();
  expect(listShownPhotos(phone, 'Change photo')).toEqual(['first']);
});
