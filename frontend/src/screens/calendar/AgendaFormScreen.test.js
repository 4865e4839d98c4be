import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppointment, buildContact } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import {
  enterDateTime,
  enterText,
  openMoreScreen,
  pressButton,
  runAndFlush,
} from '../../../test/screenActions';
import { buildDelete, buildUpdate } from '../../domain/edits';

async function openCalendar(options) {
  const phone = await renderApp(options);
  await openMoreScreen('Calendar');
  return phone;
}

async function fillReminderForm({ date = '2027-03-10', time = '18:00' } = {}) {
  await pressButton('Add to calendar');
  await pressButton('Something you don’t want to forget');
  await enterText('Remind me to', 'Order shakers');
  await enterDateTime('Date', date);
  await enterDateTime('Time', time);
}

describe('new item', () => {
  test.each([
    ['America/Bogota', '2028-02-29T14:00:00.000Z'],
    ['Europe/Madrid', '2028-02-29T08:00:00.000Z'],
  ])('shows a reminder for February 29 on that day in %s', async (timeZone, expectedDueAt) => {
    setTimeZone(timeZone);
    const phone = await openCalendar({ now: '2028-02-28T15:00:00Z' });
    await fillReminderForm({ date: '2028-02-29', time: '09:00' });

    await pressButton('Save reminder');
    await pressButton('Tuesday, February 29, has plans');

    expect(screen.getByText('Order shakers')).toBeOnTheScreen();
    expect(phone.listServerRecords('reminder')).toMatchObject([{ dueAt: expectedDueAt, status: 'open' }]);
  });

  test('confirms the day and time of an item saved for another day', async () => {
    await openCalendar();
    await fillReminderForm({ date: '2027-04-02', time: '09:00' });

    await pressButton('Save reminder');

    expect(screen.getByText('Reminder saved for Apr 2, 9:00 AM')).toBeOnTheScreen();
  });

  test('ends the snooze of an appointment’s contact', async () => {
    const contact = buildContact({ name: 'Inés Peña', snoozedUntil: '2027-04-01' });
    const phone = await openCalendar({ records: { contact: [contact] } });
    await pressButton('Add to calendar');
    await pressButton('Appointment');
    await enterText('Title', 'Coffee');
    await pressButton(/^Contact/);
    await pressButton('Inés Peña');
    await enterDateTime('Time', '16:00');

    await pressButton('Save appointment');

    expect(phone.listServerRecords('contact')).toMatchObject([{ snoozedUntil: null }]);
  });

  test('ignores case and accents in the contact picker', async () => {
    await openCalendar({
      records: { contact: [buildContact({ name: 'Inés Peña' }), buildContact({ name: 'Inessa Roe' })] },
    });
    await fillReminderForm();
    await pressButton(/^Contact/);

    await enterText('Search name, phone or notes', 'PENA');

    expect(screen.getByText('Inés Peña')).toBeOnTheScreen();
    expect(screen.queryByText('Inessa Roe')).not.toBeOnTheScreen();
  });

  test('keeps the typed title when the time is missing', async () => {
    await openCalendar();
    await pressButton('Add to calendar');
    await pressButton('Appointment');
    await enterText('Title', 'Coffee');

    await pressButton('Save appointment');

    expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coffee');
  });

  test('queues one change on a double tap', async () => {
    const phone = await openCalendar();
    await phone.setConnected(false);
    await fillReminderForm();
    const saveButton = screen.getByRole('button', { name: 'Save reminder' });

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(screen.getByText(/1 pending change$/)).toBeOnTheScreen();
  });

  test('keeps the form open when the user declines to discard it', async () => {
    await openCalendar();
    await fillReminderForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Remind me to')).toHaveDisplayValue('Order shakers');
  });

  test('keeps the form open and shows the error when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await openCalendar();
    await fillReminderForm();
    phone.services.keyValueStorage.failWrites();

    await pressButton('Save reminder');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remind me to')).toHaveDisplayValue('Order shakers');
  });
});

describe('saved item', () => {
  const contact = buildContact();
  const appointment = buildAppointment();

  async function openAppointment(overrides) {
    const phone = await openCalendar({
      records: { contact: [contact], appointment: [{ ...appointment, ...overrides }] },
    });
    await pressButton('Product demo');
    return phone;
  }

  test('keeps a time that another phone changed while the title was being edited', async () => {
    const phone = await openAppointment();
    await enterText('Title', 'Tasting');
    await phone.saveRemoteEdits([
      buildUpdate('appointment', appointment.id, { startsAt: '2027-03-10T18:00:00.000Z' }),
    ]);

    await pressButton('Save appointment');

    expect(phone.listServerRecords('appointment')).toMatchObject([
      { title: 'Tasting', startsAt: '2027-03-10T18:00:00.000Z' },
    ]);
  });

  test('lists a cancelled appointment as cancelled', async () => {
    await openAppointment();

    await pressButton('More actions');
    await pressButton('Cancel appointment');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  test('keeps an edited title when the appointment is marked done', async () => {
    await openAppointment();
    await enterText('Title', 'Tasting');

    await pressButton('More actions');
    await pressButton('Mark done');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tasting');
  });

  test('schedules a cancelled appointment again when it moves to a future day', async () => {
    const phone = await openAppointment({ status: 'cancelled' });

    await enterDateTime('Date', '2027-03-12');
    await pressButton('Save appointment');

    expect(phone.listServerRecords('appointment')).toMatchObject([{ status: 'scheduled' }]);
  });

  test('opens the appointment’s contact', async () => {
    await openAppointment({ contactId: contact.id });

    await pressButton('More actions');
    await pressButton('Open contact');

    expect(screen.getByRole('heading', { name: 'Ana Robles' })).toBeOnTheScreen();
  });

  test('deletes an appointment after confirmation', async () => {
    await openAppointment();

    await pressButton('More actions');
    await pressButton('Delete appointment');
    await pressButton('Delete');

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  test('shows the deleted state when another phone deletes the open appointment', async () => {
    const phone = await openAppointment();

    await phone.saveRemoteEdits([buildDelete('appointment', appointment.id)]);

    expect(screen.getByText('This was deleted')).toBeOnTheScreen();
  });
});
