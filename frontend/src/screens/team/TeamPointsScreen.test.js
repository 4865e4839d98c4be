import { fireEvent, screen } from '@testing-library/react-native';

import { buildPartnerPoints } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton, runAndFlush } from '../../../test/screenActions';
import { buildPartner } from '../../../test/teamFactories';
import { buildUpdate } from '../../domain/edits';

const carmen = buildPartner({ name: 'Carmen' });
const will = buildPartner({ name: 'Will' });
const carmenPoints = buildPartnerPoints({ contactId: carmen.id, month: '2027-03', points: '640' });

async function renderTeamPoints() {
  const phone = await renderApp({ records: { contact: [carmen, will], partnerPoints: [carmenPoints] } });
  await openMoreScreen('Team');
  await pressButton('Enter points');
  return phone;
}

const listServerPoints = (phone, contact) =>
  phone.listServerRecords('partnerPoints').filter((record) => record.contactId === contact.id);

test('saves the points of several partners at once', async () => {
  await renderTeamPoints();

  await enterText('Points for Carmen', '700');
  await enterText('Points for Will', '215.5');
  await pressButton('Save 2 changes');

  expect(screen.getByText('915.5')).toBeOnTheScreen();
});

test('syncs the points that were saved offline', async () => {
  const phone = await renderTeamPoints();
  await phone.setConnected(false);
  await enterText('Points for Will', '215');
  await pressButton('Save 1 change');

  await phone.setConnected(true);

  expect(listServerPoints(phone, will)).toMatchObject([{ month: '2027-03', points: '215' }]);
});

test('clearing an input removes the points of that month', async () => {
  const phone = await renderTeamPoints();

  await enterText('Points for Carmen', '');
  await pressButton('Save 1 change');

  expect(listServerPoints(phone, carmen)).toEqual([]);
});

test('has nothing to save after the saved value is typed again', async () => {
  await renderTeamPoints();
  await enterText('Points for Carmen', '64');

  await enterText('Points for Carmen', '640');

  expect(screen.getByRole('button', { name: 'Save points' })).toBeDisabled();
});

test('typing does not render another row', async () => {
  await renderTeamPoints();
  const propsBeforeTyping = screen.getByLabelText('Points for Will').props;

  await enterText('Points for Carmen', '700');

  expect(screen.getByLabelText('Points for Will').props).toBe(propsBeforeTyping);
});

test('keeps a typed value while a search hides its row', async () => {
  await renderTeamPoints();
  await enterText('Points for Will', '215');

  await enterText('Search partners', 'carmen');
  await pressButton('Clear search');

  expect(screen.getByLabelText('Points for Will')).toHaveDisplayValue('215');
});

test('saves the values typed in two months', async () => {
  const phone = await renderTeamPoints();
  await enterText('Points for Will', '215');
  await pressButton('Previous month');
  await enterText('Points for Will', '490');

  await pressButton('Save 2 changes');

  expect(listServerPoints(phone, will)).toMatchObject([
    { month: '2027-03', points: '215' },
    { month: '2027-02', points: '490' },
  ]);
});

test('returns to an invalid value in another month and saves nothing', async () => {
  const phone = await renderTeamPoints();
  await enterText('Points for Will', '2..5');
  await pressButton('Previous month');
  await enterText('Points for Will', '490');
  await enterText('Search partners', 'carmen');

  await pressButton('Save 2 changes');

  expect(screen.getByLabelText('Points for Will')).toHaveDisplayValue('2..5');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  expect(listServerPoints(phone, will)).toEqual([]);
});

test('keeps the points that a co-owner saves for an untouched row', async () => {
  const phone = await renderTeamPoints();
  await enterText('Points for Will', '215');
  await phone.saveRemoteEdits([buildUpdate('partnerPoints', carmenPoints.id, { points: '900' })]);

  await pressButton('Save 1 change');

  expect(listServerPoints(phone, carmen)).toMatchObject([{ points: '900' }]);
});

test('asks before discarding typed values', async () => {
  await renderTeamPoints();
  await enterText('Points for Will', '215');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const phone = await renderTeamPoints();
  await enterText('Points for Will', '215');
  const saveButton = screen.getByRole('button', { name: 'Save 1 change' });

  await runAndFlush(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listServerPoints(phone, will)).toHaveLength(1);
});

test('saves the typed values on a second attempt after storage fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await renderTeamPoints();
  await enterText('Points for Will', '215');
  phone.services.keyValueStorage.failWrites();
  await pressButton('Save 1 change');
  phone.services.keyValueStorage.restoreWrites();

  await pressButton('Save 1 change');

  expect(listServerPoints(phone, will)).toMatchObject([{ points: '215' }]);
});
