import { buildContact, buildReminder } from 'frontend/test/factories';

import { createOwner, pushRecords } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { expect, test } from '../playwright/sceneFixtures';

const IMPORTED_NAMES = [
  'Ana Robles',
  'Beto Salas',
  'Carla Ríos',
  'Dan Webb',
  'Elsa Mora',
  'Félix Cano',
  'Gina Park',
];

test('daily list', async ({ demoAccount, openLoadingApp, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(demoAccount);
  const { pressButton, pressCardAction, scrollBy, waitForText } = createAccountActions(page, t);
  await waitForText('sync:states.firstSync.title');
  await captureScreen(page, 'loading');

  await completePull();
  await waitForText('myDay:reasons.appointmentToday');
  await captureScreen(page, 'list');

  await scrollBy(5000);
  await waitForText('myDay:reasons.coldClient');
  await captureScreen(page, 'list-end');
  await page.getByRole('tab', { name: t('tabs.myDay') }).click();
  await expect(page.getByText(t('myDay:reasons.appointmentToday'))).toBeInViewport();

  await pressCardAction('contacts:actions.message');
  await captureScreen(page, 'channel-sheet');

  // The linking stand-in opens a browser dialog. AppState reports a return to the app on `visibilitychange`.
  const linkDismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await pressButton('messages:sms');
  await linkDismissal;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await waitForText('myDay:outreachQuestion', { name: 'Carmen' });
  await captureScreen(page, 'return-from-messenger');

  await pressCardAction('myDay:snooze');
  await captureScreen(page, 'snoozed');
});

test('first day', async ({ emptyAccount, emptyPage: page, t, captureScreen }) => {
  const { pressButton, pressCardAction, waitForText } = createAccountActions(page, t);
  await waitForText('myDay:emptyTitle');
  await captureScreen(page, 'empty');

  await pushRecords(emptyAccount, {
    contact: [
      buildContact({ name: 'maria.de.los.angeles.villasenor.montenegro@example.com', type: 'prospect' }),
    ],
    reminder: [buildReminder({ dueAt: new Date().toISOString() })],
  });
  await pressCardAction('contacts:actions.call');
  await captureScreen(page, 'missing-phone-dialog');
  await pressButton('cancel');
  await captureScreen(page, 'first-card');

  await pressCardAction('myDay:markContacted');
  await waitForText('myDay:noCardsTitle');
  await captureScreen(page, 'all-contacted');
});

test('imported contacts, without a goal or notifications', async ({ backend, openApp, t, captureScreen }) => {
  const account = await createOwner(backend, { pointsGoal: 0 });
  await pushRecords(account, {
    contact: IMPORTED_NAMES.map((name) => buildContact({ name, type: 'prospect' })),
  });
  const page = await openApp(account);
  const { restartWithoutNotifications, scrollBy, waitForText } = createAccountActions(page, t);
  await waitForText('myDay:firstSteps.product.title');
  await captureScreen(page, 'get-started');

  await scrollBy(2000);
  await waitForText('myDay:showAll', { cardCount: 7 });
  await captureScreen(page, 'show-all');

  await restartWithoutNotifications({ canAskAgain: true });
  await waitForText('myDay:turnOn');
  await captureScreen(page, 'notifications-off');

  await restartWithoutNotifications({ canAskAgain: false });
  await waitForText('myDay:openSettings');
  await captureScreen(page, 'notifications-denied');
});
