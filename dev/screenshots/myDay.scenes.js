import { buildContact, buildReminder } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

test('daily list', async ({ demoPage: page, t, captureScreen }) => {
  const { pressButton, scrollBy } = createScreenActions(page, t);
  await expect(page.getByText(t('myDay:reasons.appointmentToday'))).toBeVisible();
  await captureScreen(page, 'list');

  await pressFirstButton(page, t('contacts:actions.message'));
  await captureScreen(page, 'channel-sheet');
  await pressButton(t('components:close'));

  await page.context().setOffline(true);
  await pressFirstButton(page, t('myDay:snooze'));
  await captureScreen(page, 'snoozed-offline');

  await scrollBy(5000);
  await captureScreen(page, 'list-end');
});

test('first day', async ({ emptyAccount, emptyPage: page, t, captureScreen }) => {
  await expect(page.getByText(t('myDay:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');

  await pushRecords(emptyAccount, {
    contact: [
      buildContact({ name: 'maria.de.los.angeles.villasenor.montenegro@example.com', type: 'prospect' }),
    ],
    reminder: [buildReminder({ dueAt: new Date().toISOString() })],
  });
  await pressFirstButton(page, t('myDay:markContacted'));
  await expect(page.getByText(t('myDay:noCardsTitle'))).toBeVisible();
  await captureScreen(page, 'all-contacted');
});
