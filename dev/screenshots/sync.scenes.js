import { buildNamespace } from 'frontend/src/services/sessionStorage';
import { buildContact, buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { routeApiError } from '../playwright/apiErrors';
import { createImportActions } from '../playwright/importActions';
import { overridePulls, reloadWithFirstPageOnly } from '../playwright/pullOverrides';
import { test } from '../playwright/sceneFixtures';

const PUSH_URL_PATTERN = '**/sync/push*';
const PULL_URL_PATTERN = '**/sync/pull*';

/** Marks the first card of My Day as contacted, and scrolls to the banner of the sync `state` that follows. */
async function queueChange(page, t, state) {
  await createAccountActions(page, t).pressCardAction('myDay:markContacted');
  await page
    .getByRole('button', { name: t(`sync:states.${state}.title`, { count: 1 }) })
    .scrollIntoViewIfNeeded();
}

/** Returns `changes` with `fields` written into each payload of `entity`. */
function overrideFields(changes, entity, fields) {
  return changes.map((change) =>
    change.entity === entity ? { ...change, payload: { ...change.payload, ...fields } } : change,
  );
}

function overridePushes(page, entity, fields) {
  return page.route(PUSH_URL_PATTERN, (route, request) => {
    const changes = overrideFields(request.postDataJSON().changes, entity, fields);
    return route.continue({ postData: { changes } });
  });
}

test('pending changes', async ({ demoPage: page, t, captureScreen }) => {
  const { goBack, pressButton, setOffline, waitForText } = createAccountActions(page, t);
  await waitForText('myDay:markContacted');

  await setOffline(true);
  await queueChange(page, t, 'offline');
  await captureScreen(page, 'banner-offline');
  await pressButton('sync:states.offline.title');
  await captureScreen(page, 'offline');

  await setOffline(false);
  await waitForText('sync:emptyMessage');
  await captureScreen(page, 'up-to-date');
  await goBack();

  const pendingPush = new Promise((resolve) => page.route(PUSH_URL_PATTERN, resolve));
  await queueChange(page, t, 'pushing');
  await captureScreen(page, 'banner-pushing');
  await pressButton('sync:states.pushing.title');
  await captureScreen(page, 'pushing');

  await routeApiError(page, PUSH_URL_PATTERN, { status: 500, code: 'internal' });
  await (await pendingPush).abort();
  await waitForText('sync:states.retrying.message');
  await captureScreen(page, 'retrying');
  await goBack();
  await captureScreen(page, 'banner-retrying');
});

test('failed change', async ({ demoPage: page, t, captureScreen }) => {
  const { pressButton } = createAccountActions(page, t);

  await overridePushes(page, 'interaction', { text: 0 });
  await queueChange(page, t, 'failed');
  await captureScreen(page, 'banner-failed');

  await pressButton('sync:states.failed.title', { count: 1 });
  await page.getByRole('button', { name: t('undo') }).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('sync:discard.label') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'failed');

  await pressButton('sync:discard.label');
  await captureScreen(page, 'discard-dialog');
});

test('failed contact with a sale', async ({ emptyAccount, openApp, t, captureScreen }) => {
  await pushRecords(emptyAccount, { product: [buildProduct({ name: 'Green Juice' })] });
  const page = await openApp(emptyAccount);
  const { openHub, openKind, pickFile, startImport } = createImportActions(page, t);
  const { pressButton } = createAccountActions(page, t);
  await overridePushes(page, 'contact', { name: '' });
  await openHub();
  await openKind('sales');
  await pickFile('sales.csv', 'Date,Client,Product\n2025-11-05,Lorena Vidal,Green Juice');
  await pressButton('importExport:continue');
  await startImport();

  await pressButton('sync:states.failed.title', { count: 2 });
  await captureScreen(page, 'failed-contact');

  await page
    .getByRole('button', { name: t('sync:discard.label') })
    .first()
    .click();
  await captureScreen(page, 'discard-contact-dialog');
});

test('expired session', async ({ demoPage: page, t, captureScreen }) => {
  const { openSettings, pressButton, waitForText } = createAccountActions(page, t);

  await routeApiError(page, PUSH_URL_PATTERN, { status: 401, code: 'unauthorized' });
  await queueChange(page, t, 'expired');
  await captureScreen(page, 'banner-expired');

  await openSettings();
  await pressButton('sync:title');
  await page.getByRole('button', { name: t('undo') }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'expired');

  await pressButton('sync:signInAgain');
  await captureScreen(page, 'session-renewal');

  await page.route('**/auth/request-code', (route) => route.abort());
  await pressButton('auth:sendCode');
  await waitForText('auth:errors.unreachable');
  await captureScreen(page, 'session-renewal-offline');
});

test('first sync', async ({ demoAccount, openLoadingApp, t, captureScreen }) => {
  const { page } = await openLoadingApp(demoAccount);
  const { pressButton, waitForText } = createAccountActions(page, t);
  await waitForText('sync:states.firstSync.title');

  await reloadWithFirstPageOnly(page);
  await page.getByText(`${t('sync:states.firstSync.title')} · `).waitFor();
  await captureScreen(page, 'banner-first-sync');

  await pressButton('sync:states.firstSync.title');
  await captureScreen(page, 'first-sync');
});

test('unreadable queue', async ({ emptyAccount, emptyPage: page, t, captureScreen }) => {
  const { pressButton, waitForText } = createAccountActions(page, t);
  const partitionKey = `${buildNamespace(emptyAccount)}queue:partition:0`;
  await waitForText('myDay:emptyTitle');

  await page.evaluate((key) => localStorage.setItem(key, '[{'), partitionKey);
  await page.reload();
  await waitForText('sync:states.unreadable.title');
  await captureScreen(page, 'banner-unreadable');

  await pressButton('sync:states.unreadable.title');
  await captureScreen(page, 'unreadable');
});

test('removed member', async ({ demoPage: page, t, captureScreen }) => {
  const { pressCardAction, waitForText } = createAccountActions(page, t);

  await routeApiError(page, PUSH_URL_PATTERN, { status: 403, code: 'not_a_member' });
  await pressCardAction('myDay:markContacted');
  await waitForText('auth:removed.title');
  await captureScreen(page, 'removed-member-unsent');
});

test('removed member without unsent changes', async ({ emptyPage: page, t, captureScreen }) => {
  const { waitForText } = createAccountActions(page, t);
  await waitForText('myDay:emptyTitle');

  await routeApiError(page, PULL_URL_PATTERN, { status: 403, code: 'not_a_member' });
  await page.reload();
  await waitForText('auth:removed.title');
  await captureScreen(page, 'removed-member');
});

test('crash on a malformed record', async ({ emptyAccount, emptyPage: page, t, captureScreen }) => {
  const { waitForText } = createAccountActions(page, t);
  await waitForText('myDay:emptyTitle');

  await overridePulls(page, ({ changes }) => ({
    changes: overrideFields(changes, 'contact', { name: null }),
  }));
  await pushRecords(emptyAccount, { contact: [buildContact({ type: 'prospect' })] });
  await waitForText('crashMessage');
  await captureScreen(page, 'crash');
});
