import { screen } from '@testing-library/react-native';

import { buildContact, buildInteraction } from '../../../test/factories';
import { openContactDetail } from '../../../test/flows/contacts';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, enterText, pressButton, selectChip } from '../../../test/screenActions';

const contact = buildContact({ name: 'Ana Robles' });

describe('new interaction', () => {
  async function openNewForm(options) {
    const phone = await renderApp({ records: { contact: [contact] }, ...options });
    await openContactDetail('Ana Robles');
    await pressButton('Log interaction');
    return phone;
  }

  test('saves a call at the current instant by default', async () => {
    const phone = await openNewForm({ now: '2027-03-10T09:15:42.000Z' });

    await pressButton('Save interaction');

    expect(phone.listServerRecords('interaction')).toMatchObject([
      { contactId: contact.id, kind: 'call', at: '2027-03-10T09:15:42.000Z' },
    ]);
  });

  test('shows an evening visit on its local date in the timeline', async () => {
    setTimeZone('America/Mexico_City');
    await openNewForm();
    await selectChip('Visit');
    await enterText('Notes (optional)', 'Left samples');
    await enterDateTime('Date', '2027-01-31');
    await enterDateTime('Time', '21:30');

    await pressButton('Save interaction');

    expect(screen.getByRole('button', { name: 'Visit' })).toHaveTextContent(/Jan 31 · Left samples/);
  });

  test('counts a call as the last contact', async () => {
    await openNewForm();

    await pressButton('Save interaction');

    expect(screen.getByLabelText('Last contact, Today')).toBeOnTheScreen();
  });

  test('does not count a note as the last contact', async () => {
    await openNewForm();
    await selectChip('Note');
    await enterText('Notes', 'Birthday in May');

    await pressButton('Save interaction');

    expect(screen.getByLabelText('Last contact, Never')).toBeOnTheScreen();
  });

  test('rejects a note without text', async () => {
    await openNewForm();
    await selectChip('Note');

    await pressButton('Save interaction');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });
});

describe('saved interaction', () => {
  async function openEditForm() {
    const interaction = buildInteraction({
      contactId: contact.id,
      kind: 'visit',
      at: '2027-02-26T18:00:37.000Z',
    });
    const phone = await renderApp({ records: { contact: [contact], interaction: [interaction] } });
    await openContactDetail('Ana Robles');
    await pressButton('Visit');
    return phone;
  }

  test('keeps the exact instant when only the text changes', async () => {
    const phone = await openEditForm();
    await enterText('Notes (optional)', 'Loves the new flavor');

    await pressButton('Save interaction');

    expect(phone.listServerRecords('interaction')).toMatchObject([
      { text: 'Loves the new flavor', at: '2027-02-26T18:00:37.000Z' },
    ]);
  });

  test('is removed from the timeline after a confirmed delete', async () => {
    await openEditForm();
    await pressButton('Delete interaction');

    await pressButton('Delete');

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  test('is kept after a cancelled delete', async () => {
    const phone = await openEditForm();
    await pressButton('Delete interaction');

    await pressButton('Cancel');

    expect(phone.listServerRecords('interaction')).toHaveLength(1);
  });
});
