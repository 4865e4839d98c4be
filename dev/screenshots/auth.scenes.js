import { generateEmail } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { routeApiError } from '../playwright/apiErrors';
import { expect, test } from '../playwright/sceneFixtures';

test('sign up', async ({ openApp, readCode, t, captureScreen }) => {
  const page = await openApp();
  const { pressButton, requestCode, enterCode } = createAccountActions(page, t);
  const email = generateEmail('rosa');

  async function captureText(name, key, values) {
    await expect(page.getByText(t(key, values)).first()).toBeVisible();
    await captureScreen(page, name);
  }

  await captureText('sign-in', 'auth:signIn.title');
  await requestCode('rosa@example');
  await captureText('sign-in-invalid', 'validation:invalidEmail');
  await page.context().setOffline(true);
  await requestCode(email);
  await captureText('sign-in-offline', 'auth:errors.unreachable');
  await page.context().setOffline(false);
  await pressButton('retry');
  await captureText('code', 'auth:code.title');

  await routeApiError(page, '**/auth/verify', { status: 401, code: 'invalid_code' });
  await enterCode('123456');
  await captureText('code-wrong', 'auth:errors.invalid_code');
  await routeApiError(page, '**/auth/verify', { status: 401, code: 'expired_code' });
  await enterCode('234567');
  await captureText('code-expired', 'auth:errors.expired_code');
  await routeApiError(page, '**/auth/verify', { status: 429, code: 'rate_limited', retryAfterSeconds: 840 });
  await enterCode('345678');
  await captureText('code-rate-limited', 'auth:errors.retryInMinutes', { count: 14 });
  await page.unroute('**/auth/verify');
  await enterCode(await readCode(email));

  await captureText('create-business', 'auth:createBusiness.title');
  await pressButton('settings:business.currency');
  await captureText('currency-picker', 'settings:business.currency');
  await page.keyboard.press('Escape');
  await pressButton('auth:invitation.check');
  await captureText('no-invitation', 'auth:invitation.notFound');
  await pressButton('auth:createBusiness.submit');
  await captureText('create-business-errors', 'validation:required');
});

test('invited user', async ({ demoAccount, openApp, readCode, t, captureScreen }) => {
  const email = generateEmail('marta');
  await demoAccount.api.inviteMember(email);
  const page = await openApp();
  const { pressButton, requestCode, enterCode } = createAccountActions(page, t);
  await page.addInitScript(() =>
    Object.assign(window, { testPushPermission: { isGranted: false, canAskAgain: true } }),
  );
  await page.reload();
  // The first page arrives and the next one never does.
  await page.route('**/sync/pull*', async (route, request) => {
    if (!request.url().includes('since=')) {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
    }
  });

  await requestCode(email);
  await enterCode(await readCode(email));
  await expect(page.getByText(demoAccount.user.email)).toBeVisible();
  await captureScreen(page, 'joined-business');

  await pressButton('auth:joined.continue');
  await captureScreen(page, 'notifications');

  await pressButton('auth:notifications.allow');
  await expect(page.getByText(t('sync:states.firstSync.title'))).toBeVisible();
  await captureScreen(page, 'first-sync');
});
