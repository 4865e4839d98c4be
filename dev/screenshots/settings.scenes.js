import { addCoOwner } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { expect, test } from '../playwright/sceneFixtures';

const INVITED_EMAIL = 'maria.de.los.angeles.villasenor@example.com';

test('owner', async ({ demoPage: page, t, captureScreen }) => {
  const { pressButton, fillField, goBack, openSettings } = createAccountActions(page, t);
  await openSettings();
  await expect(page.getByRole('button', { name: t('sync:states.upToDate.title') })).toBeAttached();
  await captureScreen(page, 'settings');

  await pressButton('settings:business.title');
  await captureScreen(page, 'business-form');
  await page.getByRole('button', { name: t('components:close'), exact: true }).click();

  await pressButton('settings:members.title');
  await pressButton('settings:invite.title');
  await fillField('auth:email', INVITED_EMAIL);
  await captureScreen(page, 'invite-form');
  await pressButton('settings:invite.submit');
  await expect(page.getByText(t('settings:members.notSignedIn'))).toBeVisible();
  await captureScreen(page, 'members');
  await pressButton('settings:members.manage', { email: INVITED_EMAIL });
  await captureScreen(page, 'member-menu');
  await pressButton('settings:removal.invited.label');
  await captureScreen(page, 'cancel-invitation');
  await pressButton('settings:removal.invited.keep');
  await goBack();

  await pressButton('settings:leadDays.title');
  await captureScreen(page, 'lead-days');
  await page.keyboard.press('Escape');
  await pressButton('settings:language.title');
  await captureScreen(page, 'language');
  await page.keyboard.press('Escape');

  await pressButton('settings:deleteAccount.label');
  await captureScreen(page, 'delete-account');
});

test('co-owner', async ({ backend, emptyAccount, openApp, t, captureScreen }) => {
  const page = await openApp(await addCoOwner(backend, emptyAccount));
  const { pressButton, goBack, openSettings } = createAccountActions(page, t);
  await openSettings();

  await pressButton('settings:members.title');
  await captureScreen(page, 'co-owner-members');
  await goBack();

  await page.getByRole('button', { name: t('settings:deleteAccount.label') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'co-owner-account');
  await pressButton('settings:leaveBusiness.label');
  await captureScreen(page, 'leave-dialog');
});
