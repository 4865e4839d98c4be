import { screen } from '@testing-library/react-native';

import { buildAppointment, buildReminder } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openMoreScreen, pressButton, pressElement } from '../../../test/screenActions';

async function openCalendar(options) {
  await renderApp(options);
  await openMoreScreen('Calendar');
}

test('shows an empty state on a day without items', async () => {
  await openCalendar();

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('keeps an overdue reminder on today', async () => {
  await openCalendar({ records: { reminder: [buildReminder({ dueAt: '2027-03-02T12:00:00.000Z' })] } });

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('shows the time of an overdue reminder on its own day', async () => {
  await openCalendar({ records: { reminder: [buildReminder({ dueAt: '2027-03-09T12:00:00.000Z' })] } });

  await pressButton('Tuesday, March 9, has plans');

  expect(screen.getByText('12:00 PM')).toBeOnTheScreen();
});

test('opens a marked day of the next week', async () => {
  await openCalendar({
    records: { appointment: [buildAppointment({ startsAt: '2027-03-19T10:00:00.000Z' })] },
  });

  await pressButton('Next week');
  await pressButton('Friday, March 19, has plans');

  expect(screen.getByText('Product demo')).toBeOnTheScreen();
});

test('opens a marked day of the expanded month', async () => {
  await openCalendar({
    records: { appointment: [buildAppointment({ startsAt: '2027-03-30T10:00:00.000Z' })] },
  });

  await pressButton('Show month');
  await pressButton('Tuesday, March 30, has plans');

  expect(screen.getByText('Product demo')).toBeOnTheScreen();
});

test('returns to today from another week', async () => {
  await openCalendar();
  await pressButton('Previous week');

  await pressButton('Go to today');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('completes an item from its checkbox', async () => {
  await openCalendar({ records: { appointment: [buildAppointment()], reminder: [buildReminder()] } });

  await pressElement(screen.getByRole('checkbox', { name: 'Done: Place my order' }));

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

test('reopens a completed item on Undo', async () => {
  await openCalendar({ records: { reminder: [buildReminder()] } });
  await pressElement(screen.getByRole('checkbox'));

  await pressButton('Undo');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
