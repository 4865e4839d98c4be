import { createAccountActions } from '../playwright/accountActions';
import { test } from '../playwright/sceneFixtures';

test('templates', async ({ emptyPage: page, t, captureScreen }) => {
  const { fillField, openSettings, pressButton, scrollBy, waitForText } = createAccountActions(page, t);
  await waitForText('myDay:emptyTitle');
  await openSettings();
  await pressButton('messages:title');
  await captureScreen(page, 'settings');

  await scrollBy(2000);
  await captureScreen(page, 'settings-end');

  await pressButton('myDay:reasons.restockDue');
  await captureScreen(page, 'template-form');

  await fillField('messages:templateLabel', '');
  await captureScreen(page, 'template-empty');

  await fillField('messages:templateLabel', '{?}');
  await pressButton('messages:save');
  await captureScreen(page, 'template-error');
});
