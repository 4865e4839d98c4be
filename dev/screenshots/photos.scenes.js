import { randomUUID } from 'node:crypto';

import { buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { createInventoryActions } from '../playwright/inventoryActions';
import { choosePhoto, openPhotoMenu } from '../playwright/photoActions';
import { expect, test } from '../playwright/sceneFixtures';

test('contact', async ({ emptyPage: page, t, captureScreen }) => {
  const { fillField, goBack, pressButton, pressRow } = createInventoryActions(page, t);
  await page.getByRole('tab', { name: t('tabs.contacts') }).click();
  await pressButton('contacts:form.newTitle');
  await fillField('contacts:form.name', 'Ana Robles');
  await captureScreen(page, 'contact-form-empty');

  await page.evaluate(() => localStorage.setItem('standIn.cameraAccess', 'denied'));
  await openPhotoMenu(page, t);
  await pressButton('photos:take');
  await expect(page.getByText(t('photos:cameraDenied.title'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
  await pressButton('photos:cameraDenied.cancel');

  await openPhotoMenu(page, t);
  await choosePhoto(page, t);
  await expect(page.getByText(t('photos:states.available.hint'))).toBeVisible();
  await openPhotoMenu(page, t);
  await captureScreen(page, 'menu');

  await choosePhoto(page, t, Buffer.from('not an image'));
  await expect(page.getByText(t('photos:addFailed'))).toBeVisible();
  await captureScreen(page, 'add-failed');

  await page.route('**/photos/*', (route) => route.abort());
  await pressButton('contacts:form.save');
  await pressButton('contacts:form.view');
  await captureScreen(page, 'contact-detail');

  await goBack();
  await pressRow(t('sync:states.pushing.title'));
  await captureScreen(page, 'unsent');
});

test('product', async ({ demoPage: page, t, captureScreen }) => {
  const { openMoreTile, openProduct, pressButton } = createInventoryActions(page, t);
  await openMoreTile('products');
  await expect(page.getByRole('button', { name: 'Aloe Drink' }).locator('img')).toBeAttached();
  await captureScreen(page, 'product-list');

  await openProduct('Vanilla Shake');
  await captureScreen(page, 'product-detail');

  await pressButton('inventory:productForm.editTitle');
  await captureScreen(page, 'product-form');

  // The listener leaves the file dialog open.
  page.on('filechooser', () => {});
  await openPhotoMenu(page, t);
  await pressButton('photos:choose');
  await expect(page.getByText(t('photos:states.pending.label'))).toBeVisible();
  await pressButton('inventory:productForm.save');
  await captureScreen(page, 'pending');
});

test('photo that is not uploaded yet', async ({ emptyAccount, openApp, t, captureScreen }) => {
  await pushRecords(emptyAccount, {
    product: [buildProduct({ name: 'Vanilla Shake', photoId: randomUUID() })],
  });
  const page = await openApp(emptyAccount);
  const { openMoreTile, openProduct, pressButton } = createInventoryActions(page, t);

  await openMoreTile('products');
  await openProduct('Vanilla Shake');
  await pressButton('inventory:productForm.editTitle');
  await captureScreen(page, 'missing');
});
