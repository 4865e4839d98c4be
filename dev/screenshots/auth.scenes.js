import { generateEmail, signIn } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { routeApiError } from '../playwright/apiErrors';
import { test } from '../playwright/sceneFixtures';

const LONG_EMAIL_NAME = 'maria.de.los.angeles.villasenor';

test('sign in', async ({ openApp, t, captureScreen }) => {
  const page = await openApp();
  const { enterCode, pressButton, requestCode, setOffline, waitForText } = createAccountActions(page, t);
  await waitForText('auth:signIn.title');
  await captureScreen(page, 'sign-in');

  await requestCode('rosa@example');
  await captureScreen(page, 'sign-in-invalid');

  await setOffline(true);
  await requestCode(generateEmail(LONG_EMAIL_NAME));
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'sign-in-offline');

  await setOffline(false);
  await pressButton('retry');
  await waitForText('auth:code.title');
  await captureScreen(page, 'code');

  await routeApiError(page, '**/auth/verify', { status: 401, code: 'invalid_code' });
  await enterCode('123456');
  await waitForText('auth:errors.invalid_code');
  await captureScreen(page, 'code-wrong');

  await routeApiError(page, '**/auth/verify', { status: 429, code: 'rate_limited', retryAfterSeconds: 840 });
  await enterCode('234567');
  await waitForText('auth:errors.retryInMinutes', { count: 14 });
  await captureScreen(page, 'code-rate-limited');

  await routeApiError(page, '**/auth/verify', { status: 401, code: 'expired_code' });
  await enterCode('345678');
  await waitForText('auth:errors.expired_code');
  await captureScreen(page, 'code-expired');

  await page.unroute('**/auth/verify');
  await setOffline(true);
  await enterCode('456789');
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'code-offline');
});

test('create business', async ({ backend, openApp, t, captureScreen }) => {
  const page = await openApp(await signIn(backend, generateEmail(LONG_EMAIL_NAME)));
  const { createBusiness, pressButton, pressClose, setOffline, waitForText } = createAccountActions(page, t);
  await waitForText('auth:createBusiness.title');
  await captureScreen(page, 'create-business');

  await pressButton('settings:business.currency');
  await captureScreen(page, 'currency-picker');
  await pressClose();

  await pressButton('auth:invitation.check');
  await waitForText('auth:invitation.notFound');
  await page.getByRole('button', { name: t('settings:signOut.label') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'no-invitation');

  await pressButton('auth:createBusiness.submit');
  await captureScreen(page, 'create-business-errors');

  await setOffline(true);
  await createBusiness('Rosa’s Wellness');
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'create-business-offline');
});

test('invited user', async ({ demoAccount, openApp, readCode, t, captureScreen }) => {
  const email = generateEmail('marta');
  await demoAccount.api.inviteMember(email);
  const page = await openApp();
  const { enterCode, pressButton, requestCode, restartWithoutNotifications, waitForText } =
    createAccountActions(page, t);
  await restartWithoutNotifications({ canAskAgain: true });

  await requestCode(email);
  await enterCode(await readCode(email));
  await waitForText('auth:joined.owner', demoAccount.user);
  await captureScreen(page, 'joined-business');

  await pressButton('auth:joined.continue');
  await captureScreen(page, 'notifications');
});
