import { createAccountActions } from '../playwright/accountActions';
import { routeApiError } from '../playwright/apiErrors';
import { expect, test } from '../playwright/sceneFixtures';

function markFirstCard(page, t) {
  return page
    .getByRole('button', { name: t('myDay:markContacted') })
    .first()
    .click();
}

/** Makes the server reject each pushed interaction. */
function corruptPushedText(page) {
  return page.route('**/sync/push*', (route, request) => {
    const corruptChange = (change) => ({ ...change, payload: { ...change.payload, text: 0 } });
    return route.continue({ postData: { changes: request.postDataJSON().changes.map(corruptChange) } });
  });
}

test('sync states', async ({ demoPage: page, t, captureScreen }) => {
  const { pressButton, goBack } = createAccountActions(page, t);

  async function captureBanner(state) {
    await page.getByRole('button', { name: t(`sync:states.${state}.title`) }).scrollIntoViewIfNeeded();
    await captureScreen(page, `banner-${state}`);
  }

  await expect(page.getByText('Carmen Villaseñor')).toBeVisible();

  await page.context().setOffline(true);
  await markFirstCard(page, t);
  await captureBanner('offline');
  await pressButton('sync:states.offline.title');
  await captureScreen(page, 'offline');

  await page.context().setOffline(false);
  await expect(page.getByText(t('sync:emptyTitle'), { exact: true })).toBeVisible();
  await captureScreen(page, 'up-to-date');
  await goBack();

  await corruptPushedText(page);
  await markFirstCard(page, t);
  await pressButton('sync:states.failed.title', { count: 1 });
  await captureScreen(page, 'failed');
  await pressButton('sync:discard.label');
  await captureScreen(page, 'discard-dialog');
  await pressButton('cancel');
  await goBack();

  await routeApiError(page, '**/sync/push*', { status: 401, code: 'unauthorized' });
  await markFirstCard(page, t);
  await captureBanner('expired');
  await pressButton('sync:states.expired.title');
  await captureScreen(page, 'session-renewal');
});

test('removed member', async ({ demoPage: page, t, captureScreen }) => {
  await routeApiError(page, '**/sync/push*', { status: 403, code: 'not_a_member' });

  await markFirstCard(page, t);

  await expect(page.getByText(t('auth:removed.title'))).toBeVisible();
  await captureScreen(page, 'removed-member');
});
