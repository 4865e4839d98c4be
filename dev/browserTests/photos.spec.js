import { addCoOwner } from '../lib/accounts';
import { expect, test } from '../playwright/fixtures';
import { choosePhoto, openPhotoMenu } from '../playwright/photoActions';

const getContactPhoto = (page) => page.getByRole('button', { name: 'Ana Robles' }).locator('img');

test('a photo added offline is resized and reaches the co-owner', async ({
  backend,
  emptyAccount,
  emptyPage: page,
  openApp,
  t,
}) => {
  const coOwnerPage = await openApp(await addCoOwner(backend, emptyAccount));
  await coOwnerPage.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Robles');
  await openPhotoMenu(page, t);
  await choosePhoto(page, t);
  await expect(page.getByText('Change photo')).toBeVisible();
  await page.getByRole('button', { name: 'Save contact' }).click();
  await expect(getContactPhoto(page)).toHaveJSProperty('naturalWidth', 512);

  await page.context().setOffline(false);

  await expect(getContactPhoto(coOwnerPage)).toHaveJSProperty('naturalWidth', 512);
});
