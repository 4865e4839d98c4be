import { addDays, toInstant, toLocalDate } from 'frontend/src/utils/dates';
import { buildReminder } from 'frontend/test/factories';

import { deleteRecord, pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

test('agenda', async ({ demoPage: page, t, captureScreen }) => {
  const { openMoreTile, pressButton, scrollBy } = createScreenActions(page, t);
  await openMoreTile('calendar');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'week');

  await pressButton(t('calendar:month.show'));
  await captureScreen(page, 'month');

  await pressButton(t('calendar:week.show'));
  await pressButton(/^Product demo/);
  await captureScreen(page, 'edit-appointment');

  await pressButton(`${t('optionalLabel', { label: t('calendar:contact') })}, Carmen`);
  await captureScreen(page, 'contact-picker');

  await page.keyboard.press('Escape');
  await pressButton(t('moreActions'));
  await captureScreen(page, 'appointment-menu');

  await pressButton(t('calendar:cancelAppointment'));
  await expect(page.getByText(t('calendar:appointment.editTitle'))).toHaveCount(0);
  await scrollBy(200);
  await captureScreen(page, 'cancelled');

  await pressButton(/^Product demo/);
  await expect(page.getByText(t('calendar:cancelledNotice'))).toBeVisible();
  await expect(page.getByText(t('undo'))).toBeHidden();
  await captureScreen(page, 'edit-cancelled');

  await pressButton(t('moreActions'));
  await pressButton(t('calendar:appointment.delete'));
  await expect(page.getByText(t('calendar:appointment.deleteTitle'))).toBeVisible();
  await captureScreen(page, 'delete-dialog');
});

test('first reminder', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { openMoreTile, pressButton } = createScreenActions(page, t);
  await openMoreTile('calendar');
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByText(t('calendar:emptyTitle')).last()).toBeVisible();
  await captureScreen(page, 'empty');

  await pressButton(t('calendar:emptyAction'));
  await captureScreen(page, 'add-sheet');

  await pressButton(t('calendar:appointment.description'));
  await expect(page.getByText(t('calendar:appointment.newTitle'))).toBeVisible();
  await captureScreen(page, 'new-appointment');

  await pressButton(t('optionalLabel', { label: t('calendar:contact') }));
  await captureScreen(page, 'contact-picker-empty');

  await page.keyboard.press('Escape');
  await expect(page.getByText(t('contactPicker.emptyTitle'))).toBeHidden();
  await pressButton(t('components:close'));
  await pressButton(t('calendar:emptyAction'));
  await pressButton(t('calendar:reminder.description'));
  await pressButton(t('calendar:reminder.save'));
  await captureScreen(page, 'reminder-errors');

  await page.getByLabel(t('calendar:reminder.textLabel')).fill(t('calendar:reminder.textPlaceholder'));
  await pressButton(t('components:close'));
  await captureScreen(page, 'discard-dialog');
});

test('overdue reminder', async ({ emptyPage: page, emptyAccount, t, captureScreen }) => {
  const { openMoreTile, pressButton, setOffline } = createScreenActions(page, t);
  const reminder = buildReminder({ dueAt: toInstant(addDays(toLocalDate(Date.now()), -7), '12:00') });
  await pushRecords(emptyAccount, { reminder: [reminder] });
  await openMoreTile('calendar');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await setOffline(true);
  await captureScreen(page, 'overdue-offline');

  await setOffline(false);
  await pressButton(t('calendar:week.previous'));
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'previous-week');

  await pressButton(reminder.text);
  await expect(page.getByText(t('calendar:reminder.doneNotice'))).toBeVisible();
  await expect(page.getByText(t('undo'))).toBeHidden();
  await captureScreen(page, 'edit-done');

  await pressButton(t('moreActions'));
  await captureScreen(page, 'reminder-menu');

  await deleteRecord(emptyAccount, 'reminder', reminder.id);
  await expect(page.getByText(t('deletedRecord.title'))).toBeVisible();
  await captureScreen(page, 'deleted');
});
