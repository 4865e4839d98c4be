import { expect, test } from '../playwright/sceneFixtures';

async function openCalendar(page, t) {
  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await page
    .getByRole('button', { name: t('more:tiles.calendar') })
    .last()
    .click();
}

test('agenda', async ({ demoPage: page, t, captureScreen }) => {
  await openCalendar(page, t);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'week');

  await page.getByRole('button', { name: t('calendar:month.show') }).click();
  await captureScreen(page, 'month');

  await page.getByRole('button', { name: /^Product demo/ }).click();
  await captureScreen(page, 'edit-appointment');

  await page
    .getByRole('button', { name: t('optionalLabel', { label: t('calendar:contact') }) })
    .first()
    .click();
  await captureScreen(page, 'contact-picker');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: t('moreActions') }).click();
  await captureScreen(page, 'appointment-menu');

  await page.getByRole('button', { name: t('delete') }).click();
  await expect(page.getByText(t('calendar:appointment.deleteTitle'))).toBeVisible();
  await captureScreen(page, 'delete-dialog');
});

test('first reminder', async ({ emptyPage: page, t, captureScreen }) => {
  await openCalendar(page, t);
  await expect(page.getByText(t('calendar:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: t('calendar:emptyAction') }).click();
  await captureScreen(page, 'add-sheet');

  await page.getByRole('button', { name: t('calendar:reminder.description') }).click();
  await page.getByRole('button', { name: t('calendar:reminder.save') }).click();
  await captureScreen(page, 'reminder-errors');

  await page.getByLabel(t('calendar:reminder.textLabel')).fill(t('calendar:reminder.textPlaceholder'));
  await page.getByRole('button', { name: t('components:close') }).click();
  await captureScreen(page, 'discard-dialog');
});
