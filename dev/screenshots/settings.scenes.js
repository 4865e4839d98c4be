import { addCoOwner } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { test } from '../playwright/sceneFixtures';

const INVITED_EMAIL = 'maria.de.los.angeles.villasenor@example.com';

test('business and preferences', async ({ demoPage: page, t, captureScreen }) => {
  const { fillField, openSettings, pressButton, pressClose, waitForText } = createAccountActions(page, t);
  await waitForText('myDay:markContacted');
  await openSettings();
  await captureScreen(page, 'settings');

  await pressButton('settings:leadDays.title');
  await captureScreen(page, 'lead-days');
  await fillField('settings:leadDays.label', '366');
  await pressButton('save');
  await captureScreen(page, 'lead-days-error');
  await pressClose();

  await pressButton('settings:language.title');
  await captureScreen(page, 'language');
  await pressClose();

  await pressButton('settings:appearance.title');
  await captureScreen(page, 'appearance');
  await pressClose();

  await pressButton('settings:business.title');
  await captureScreen(page, 'business-form');

  await pressButton('settings:business.country');
  await captureScreen(page, 'country-picker');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'country-picker-no-results');
  await pressClose();

  await fillField('settings:business.pointsGoal', '2.5');
  await fillField('settings:business.name', '');
  await pressButton('save');
  await captureScreen(page, 'business-form-errors');
});

test('members', async ({ backend, emptyAccount, emptyPage: page, t, captureScreen }) => {
  const { fillField, openSettings, pressButton, setOffline, waitForText } = createAccountActions(page, t);
  const coOwner = await addCoOwner(backend, emptyAccount);
  await openSettings();
  await pressButton('settings:members.title');

  await pressButton('settings:members.manage', coOwner.user);
  await captureScreen(page, 'member-menu');
  await pressButton('settings:removal.active.label');
  await waitForText('settings:removal.active.title');
  await captureScreen(page, 'remove-member-dialog');
  await pressButton('settings:removal.active.keep');

  await pressButton('settings:invite.title');
  await captureScreen(page, 'invite-form');
  await fillField('auth:email', coOwner.user.email);
  await pressButton('settings:invite.submit');
  await waitForText('auth:errors.already_member');
  await captureScreen(page, 'invite-form-already-member');

  await setOffline(true);
  await fillField('auth:email', INVITED_EMAIL);
  await pressButton('settings:invite.submit');
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'invite-form-offline');

  await setOffline(false);
  await pressButton('retry');
  await waitForText('settings:invite.sent');
  await captureScreen(page, 'members');

  await pressButton('settings:members.manage', { email: INVITED_EMAIL });
  await captureScreen(page, 'invitation-menu');
  await pressButton('settings:removal.invited.label');
  await waitForText('settings:removal.invited.title');
  await captureScreen(page, 'cancel-invitation-dialog');
});

test('members before the first sync', async ({ emptyAccount, openLoadingApp, t, captureScreen }) => {
  const { page } = await openLoadingApp(emptyAccount);
  const { openSettings, pressButton } = createAccountActions(page, t);

  await openSettings();
  await pressButton('settings:members.title');
  await captureScreen(page, 'members-loading');
});

test('account of the owner', async ({ demoAccount, demoPage: page, t, captureScreen }) => {
  const { fillField, openSettings, pressButton, scrollBy, setOffline, waitForText } = createAccountActions(
    page,
    t,
  );
  await waitForText('myDay:markContacted');
  await openSettings();
  await waitForText('settings:deleteBusiness.hint');
  await scrollBy(2000);
  await captureScreen(page, 'settings-end');

  await pressButton('settings:signOut.label');
  await captureScreen(page, 'sign-out-dialog');
  await pressButton('cancel');

  await setOffline(true);
  await pressButton('settings:deleteAccount.label');
  await captureScreen(page, 'delete-account');
  await fillField('settings:business.name', 'Rosa');
  await pressButton('settings:deleteBusiness.submit');
  await captureScreen(page, 'delete-account-error');
  await fillField('settings:business.name', demoAccount.business.name);
  await pressButton('settings:deleteBusiness.submit');
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'delete-account-offline');
});

test('account of a co-owner', async ({ backend, emptyAccount, openApp, t, captureScreen }) => {
  const page = await openApp(await addCoOwner(backend, emptyAccount));
  const { fillField, goBack, openSettings, pressButton, scrollBy, setOffline } = createAccountActions(
    page,
    t,
  );

  async function captureDialog(actionName, name) {
    await pressButton(`settings:${actionName}.label`);
    await page.getByRole('alertdialog').waitFor();
    await captureScreen(page, name);
    await pressButton('cancel');
  }

  await openSettings();
  await pressButton('settings:members.title');
  await captureScreen(page, 'co-owner-members');
  await goBack();

  await captureDialog('leaveBusiness', 'leave-dialog');
  await captureDialog('deleteAccount', 'co-owner-delete-dialog');
  await scrollBy(2000);
  await captureScreen(page, 'co-owner-settings-end');

  await setOffline(true);
  await pressButton('settings:leadDays.title');
  await fillField('settings:leadDays.label', '5');
  await pressButton('save');
  await page
    .getByRole('button', { name: t('sync:pendingCount', { count: 1 }) })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await captureDialog('signOut', 'sign-out-dialog-unsent');
  await captureDialog('leaveBusiness', 'leave-dialog-unsent');
});
