import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildContact, buildInteraction, buildPartnerPoints, buildSale } from '../../../test/factories';
import { openContactDetail } from '../../../test/flows/contacts';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, selectChip } from '../../../test/screenActions';
import { buildCreate } from '../../domain/edits';

const SEARCH_LABEL = 'Search name, phone or notes';

async function openContacts(records) {
  const phone = await renderApp({ records });
  await openTab('Contacts');
  return phone;
}

const listTexts = (elements) => elements.map((element) => element.children.join(''));
const getRow = (name) => within(screen.getByRole('button', { name }));

describe('rows', () => {
  const client = buildContact({ name: 'Ana Robles' });
  const prospect = buildContact({ name: 'Álvaro Gil', type: 'prospect' });
  const partner = buildContact({ name: 'Carmen Villaseñor', type: 'partner', rank: 'Silver' });

  test('groups contacts under their initials', async () => {
    await openContacts({ contact: [partner, client, prospect] });

    expect(listTexts(screen.getAllByRole('heading'))).toEqual(['Contacts', 'A', 'C']);
  });

  test.each([
    ['2027-03-10', 'Client · bought today'],
    ['2027-03-09', 'Client · bought yesterday'],
    ['2027-02-16', 'Client · bought Feb 16'],
  ])('describes a last sale on %s as "%s"', async (date, expected) => {
    await openContacts({ contact: [client], sale: [buildSale({ contactId: client.id, date })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['note', '2027-03-10', 'Prospect · never contacted'],
    ['call', '2027-03-10', 'Prospect · contacted today'],
    ['call', '2027-02-06', 'Prospect · contacted 32 days ago'],
  ])('describes a %s on %s as "%s"', async (kind, date, expected) => {
    const interaction = buildInteraction({ contactId: prospect.id, kind, at: `${date}T08:00:00.000Z` });

    await openContacts({ contact: [prospect], interaction: [interaction] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows the points of a partner for the current month', async () => {
    const points = buildPartnerPoints({ contactId: partner.id, month: '2027-03', points: '1640.5' });

    await openContacts({ contact: [partner], partnerPoints: [points] });

    expect(screen.getByText('Partner · 1,640.5 points')).toBeOnTheScreen();
  });

  test('shows the rank of a partner', async () => {
    await openContacts({ contact: [partner] });

    expect(getRow('Carmen Villaseñor').getByText('Silver')).toBeOnTheScreen();
  });

  test('shows the amount owed', async () => {
    await openContacts({
      contact: [client],
      sale: [buildSale({ contactId: client.id, unpaidAmount: '20' })],
    });

    expect(getRow('Ana Robles').getByText('Owes $20')).toBeOnTheScreen();
  });

  test('shows a contact that another phone added', async () => {
    const phone = await openContacts();

    await phone.saveRemoteEdits([buildCreate('contact', client)]);

    expect(screen.getByRole('button', { name: 'Ana Robles' })).toBeOnTheScreen();
  });

  test('renders only the first rows of a long list', async () => {
    const contacts = Array.from({ length: 500 }, (_, index) => buildContact({ name: `Person ${index}` }));

    await openContacts({ contact: contacts });

    expect(screen.getAllByText(/^Person/).length).toBeLessThan(50);
  });
});

test('a press on the active tab scrolls the list to the top', async () => {
  await openContacts({ contact: [buildContact()] });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await openTab('Contacts');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

describe('search', () => {
  const records = {
    contact: [
      buildContact({ name: 'Inés Peña' }),
      buildContact({ name: 'Inessa Roe', type: 'prospect' }),
      buildContact({ name: 'Inga Berg' }),
    ],
  };
  const searchCases = [
    ['ines', ['Inessa Roe', 'Inés Peña']],
    ['PENA', ['Inés Peña']],
  ];

  // Recycled rows are not in display order.
  const listSortedNames = () => listTexts(screen.queryAllByText(/^In\S+ \S+$/)).sort();

  test.each(searchCases)('the query "%s" finds %j', async (query, expected) => {
    await openContacts(records);

    await enterText(SEARCH_LABEL, query);

    expect(listSortedNames()).toEqual(expected);
  });

  test.each(searchCases)('the query "%s" finds %j in the contact picker', async (query, expected) => {
    await renderApp({ records: { contact: [...records.contact, buildContact({ name: 'Ana Robles' })] } });
    await openContactDetail('Ana Robles');
    await pressButton('Log interaction');
    await pressButton('Contact, Ana Robles');

    await enterText(SEARCH_LABEL, query);

    expect(listSortedNames()).toEqual(expected);
  });

  test('filters by type', async () => {
    await openContacts(records);

    await selectChip('Prospect');

    expect(listSortedNames()).toEqual(['Inessa Roe']);
  });

  test('offers to create a contact from a query without results', async () => {
    await openContacts(records);
    await enterText(SEARCH_LABEL, 'Nora Vidal ');

    await pressButton('Create new contact');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Vidal');
  });
});

describe('empty list', () => {
  test('offers to add a contact', async () => {
    await openContacts();

    await pressButton('Add contact');

    expect(screen.getByRole('heading', { name: 'New contact' })).toBeOnTheScreen();
  });

  test('offers to import contacts', async () => {
    await openContacts();

    await pressButton('Import contacts');

    expect(screen.getByRole('heading', { name: 'Import and export' })).toBeOnTheScreen();
  });

  test('offers to add a contact of the filtered type', async () => {
    await openContacts({ contact: [buildContact()] });
    await selectChip('Partner');

    await pressButton('Add partner');

    expect(screen.getByRole('radio', { name: 'Partner' })).toBeChecked();
  });
});
