import { createAccountActions } from '../playwright/accountActions';
import { test } from '../playwright/sceneFixtures';

const openMoreTab = (page, t) => page.getByRole('tab', { name: t('tabs.more') }).click();

test('menu', async ({ demoPage: page, t, captureScreen }) => {
  const { scrollBy, setOffline, waitForText } = createAccountActions(page, t);
  await openMoreTab(page, t);
  await waitForText('sync:states.upToDate.title');
  await captureScreen(page, 'menu');

  await setOffline(true);
  await waitForText('sync:states.offline.title');
  await captureScreen(page, 'menu-offline');

  await scrollBy(2000);
  await captureScreen(page, 'menu-end');
});

test('menu of a new business', async ({ emptyAccount, openLoadingApp, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { waitForText } = createAccountActions(page, t);
  await openMoreTab(page, t);
  await captureScreen(page, 'menu-loading');

  await completePull();
  await waitForText('sync:states.upToDate.title');
  await captureScreen(page, 'menu-empty');
});
