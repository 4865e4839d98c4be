import { screen } from '@testing-library/react-native';

import { buildContact, buildPartnerPoints } from '../../../test/factories';
import { addContact, openContactDetail, openNewContactForm } from '../../../test/flows/contacts';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, selectChip } from '../../../test/screenActions';
import { buildUpdate } from '../../domain/edits';

async function openEditForm(name, records) {
  const phone = await renderApp({ records });
  await openContactDetail(name);
  await pressButton('Edit');
  return phone;
}

async function selectSponsor(name) {
  await pressButton(/^Sponsor/);
  await pressButton(name);
}

describe('new contact', () => {
  test('saves a client with a normalized phone and a 30-day follow-up', async () => {
    const phone = await renderApp();

    await addContact({ name: ' Nora Vidal ', phone: '(202) 555-0111' });

    expect(phone.listServerRecords('contact')).toMatchObject([
      { name: 'Nora Vidal', type: 'client', phone: '+12025550111', followUpDays: 30 },
    ]);
  });

  test('offers to view the saved contact', async () => {
    await renderApp();
    await addContact({ name: 'Nora Vidal' });

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Nora Vidal' })).toBeOnTheScreen();
  });

  test.each([
    ['Name', ' ', 'Fill this in.'],
    ['Phone (optional)', '555', 'Enter the full number. For another country, start with + and its code.'],
    ['Follow up every', '0', 'Enter 1 or more.'],
  ])('rejects %s "%s" and keeps the text', async (label, text, expectedError) => {
    await renderApp();
    await openNewContactForm();
    await enterText('Name', 'Nora Vidal');
    await enterText(label, text);

    await pressButton('Save contact');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('has no follow-up input for a partner', async () => {
    await renderApp();
    await openNewContactForm();

    await selectChip('Partner');

    expect(screen.queryByLabelText('Follow up every')).not.toBeOnTheScreen();
  });

  test('ignores an invalid follow-up interval after the type changes to partner', async () => {
    const phone = await renderApp();
    await openNewContactForm();
    await enterText('Name', 'Nora Vidal');
    await enterText('Follow up every', '0');
    await selectChip('Partner');

    await pressButton('Save contact');

    expect(phone.listServerRecords('contact')).toMatchObject([{ type: 'partner', followUpDays: 30 }]);
  });

  test('saves the rank and the current points of a partner', async () => {
    const phone = await renderApp();
    await openNewContactForm();
    await enterText('Name', 'Nora Vidal');
    await selectChip('Partner');
    await enterText('Rank (optional)', 'Gold');
    await enterText('March points (optional)', '640.5');

    await pressButton('Save contact');

    const [contact] = phone.listServerRecords('contact');
    expect(contact).toMatchObject({ type: 'partner', rank: 'Gold' });
    expect(phone.listServerRecords('partnerPoints')).toMatchObject([
      { contactId: contact.id, month: '2027-03', points: '640.5' },
    ]);
  });
});

describe('saved contact', () => {
  test('shows an edit on the detail screen', async () => {
    await openEditForm('Ana Robles', { contact: [buildContact({ name: 'Ana Robles' })] });
    await enterText('Notes (optional)', 'Prefers vanilla');

    await pressButton('Save contact');

    expect(screen.getByText('Prefers vanilla')).toBeOnTheScreen();
  });

  test('keeps an invalid stored phone through an unrelated edit', async () => {
    const contact = buildContact({ name: 'Ana Robles', phone: 'ext. 204' });
    const phone = await openEditForm('Ana Robles', { contact: [contact] });
    await enterText('Name', 'Ana Ruiz');

    await pressButton('Save contact');

    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Ana Ruiz', phone: 'ext. 204' }]);
  });

  test('keeps the points that another phone saved while the form was open', async () => {
    const partner = buildContact({ name: 'Will Dorsey', type: 'partner' });
    const points = buildPartnerPoints({ contactId: partner.id, points: '100.00' });
    const phone = await openEditForm('Will Dorsey', { contact: [partner], partnerPoints: [points] });
    await phone.saveRemoteEdits([buildUpdate('partnerPoints', points.id, { points: '250' })]);
    await enterText('Rank (optional)', 'Gold');

    await pressButton('Save contact');

    expect(phone.listServerRecords('partnerPoints')).toMatchObject([{ points: '250' }]);
  });
});

describe('sponsor', () => {
  const carmen = buildContact({ name: 'Carmen Villaseñor', type: 'partner' });
  const will = buildContact({ name: 'Will Dorsey', type: 'partner', sponsorId: carmen.id });
  const jose = buildContact({ name: 'José Peña', type: 'partner', sponsorId: will.id });
  const records = { contact: [carmen, will, jose, buildContact({ name: 'Ana Robles' })] };

  test('saves the selected partner', async () => {
    await openEditForm('Ana Robles', records);
    await selectSponsor('Will Dorsey');

    await pressButton('Save contact');

    expect(screen.getByRole('button', { name: 'Sponsor' })).toHaveTextContent(/Will Dorsey/);
  });

  test('lists no clients', async () => {
    await openEditForm('Carmen Villaseñor', records);

    await pressButton(/^Sponsor/);

    expect(screen.getByText('Will Dorsey')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Robles')).not.toBeOnTheScreen();
  });

  test.each([
    ['the same contact', 'Carmen Villaseñor', 'Nobody can be their own sponsor. Choose another partner.'],
    ['a descendant', 'José Peña', 'That partner is already on this person’s team. Choose another one.'],
  ])('rejects %s', async (_, sponsorName, expectedError) => {
    await openEditForm('Carmen Villaseñor', records);
    await selectSponsor(sponsorName);

    await pressButton('Save contact');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
