import { expect, test } from '../playwright/sceneFixtures';

test('daily list', async ({ demoPage: page, t, captureScreen }) => {
  await expect(page.getByText(t('myDay:reasons.appointmentToday'))).toBeVisible();
  await captureScreen(page, 'list');

  await page
    .getByRole('button', { name: t('contacts:actions.message') })
    .first()
    .click();
  await captureScreen(page, 'channel-sheet');
  await page.getByRole('button', { name: t('components:close') }).click();

  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: t('myDay:snooze') })
    .first()
    .click();
  await captureScreen(page, 'snoozed-offline');

  await page.getByText(t('myDay:reasons.restockOverdue')).first().hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'list-end');
});

test('first day', async ({ emptyPage: page, t, captureScreen }) => {
  await expect(page.getByText(t('myDay:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');
});
