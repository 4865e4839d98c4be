import { screen } from '@testing-library/react-native';

import { addContact, openContactDetail } from '../flows/contacts';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../screenActions';

async function markNewProspectContacted() {
  await renderApp();
  await addContact({ name: 'Diana Kowalski', type: 'Prospect' });
  await openTab('My Day');
  await pressButton('Mark contacted');
}

test('check 11: Mark contacted removes a prospect’s card from My Day', async () => {
  await markNewProspectContacted();

  expect(screen.queryByText('Diana Kowalski')).not.toBeOnTheScreen();
});

test('check 11: Mark contacted adds an interaction to the timeline', async () => {
  await markNewProspectContacted();

  await openContactDetail('Diana Kowalski');

  expect(screen.getByRole('button', { name: /^Mar 10/ })).toHaveTextContent(/Call/);
});
