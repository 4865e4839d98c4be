import { screen } from '@testing-library/react-native';

import { buildContact, buildReminder } from '../../test/factories';
import { signOut } from '../../test/flows/auth';
import { createSignedInPhone, launchApp, renderApp } from '../../test/renderApp';
import { pressButton, runAndFlush } from '../../test/screenActions';
import { buildCreate } from '../domain/edits';

const reminder = buildReminder({ dueAt: '2027-03-12T18:00:00.000Z' });

const findReminderNotification = (phone) =>
  phone.services.push.getPending().find(({ at }) => at === reminder.dueAt);

async function renderWithPermission(permissionStatus) {
  const phone = await createSignedInPhone({ records: { reminder: [reminder] } });
  phone.services.push.setPermissionStatus(permissionStatus);
  await launchApp(phone.services);
  return phone;
}

test('schedules a reminder that another phone saved', async () => {
  const phone = await renderApp();

  await phone.saveRemoteEdits([buildCreate('reminder', reminder)]);

  expect(findReminderNotification(phone)).toMatchObject({ target: { type: 'calendar', date: '2027-03-12' } });
});

test('cancels the daily summaries once the last person is marked contacted', async () => {
  const phone = await renderApp({ records: { contact: [buildContact({ type: 'prospect' })] } });
  const tomorrowSummary = expect.objectContaining({ at: '2027-03-11T08:00:00.000Z' });
  expect(phone.services.push.getPending()).toContainEqual(tomorrowSummary);

  await pressButton('Mark contacted');

  expect(phone.services.push.getPending()).not.toContainEqual(tomorrowSummary);
});

test('cancels a notification that was still being scheduled at sign-out', async () => {
  const phone = await renderApp();
  const { push } = phone.services;
  const { schedule } = push;
  let completeScheduling;
  jest.spyOn(push, 'schedule').mockImplementationOnce(async (notification) => {
    await new Promise((resolve) => {
      completeScheduling = resolve;
    });
    return schedule(notification);
  });
  await phone.saveRemoteEdits([buildCreate('reminder', reminder)]);

  await signOut();
  await runAndFlush(completeScheduling);

  expect(push.getPending()).toEqual([]);
});

test('opens the day of a tapped reminder', async () => {
  const phone = await renderWithPermission('granted');

  await runAndFlush(() => phone.services.push.tapNotification(findReminderNotification(phone)));

  expect(screen.getByRole('heading', { name: 'Friday, March 12' })).toBeOnTheScreen();
});

test('opens the contact of a notification that launched the app', async () => {
  const contact = buildContact();
  const phone = await createSignedInPhone({ records: { contact: [contact] } });
  phone.services.push.tapNotification({ target: { type: 'contact', contactId: contact.id } });

  await launchApp(phone.services);

  expect(screen.getByRole('heading', { name: 'Ana Robles' })).toBeOnTheScreen();
});

test('schedules notifications after the banner obtains the permission', async () => {
  const phone = await renderWithPermission('undetermined');

  await pressButton('Turn on');

  expect(findReminderNotification(phone)).toBeDefined();
});

test('offers the system settings after the user denies the prompt', async () => {
  const phone = await renderWithPermission('undetermined');
  phone.services.push.setPromptResponse('denied');

  await pressButton('Turn on');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('opens the system settings from the banner when the permission is denied', async () => {
  const phone = await renderWithPermission('denied');

  await pressButton('Open settings');

  expect(phone.services.linking.openSettings).toHaveBeenCalledTimes(1);
});

test('removes the banner when the user returns with the permission granted', async () => {
  const phone = await renderWithPermission('denied');
  phone.services.push.setPermissionStatus('granted');

  await phone.resumeAt('2027-03-10T09:01:00Z');

  expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
});
