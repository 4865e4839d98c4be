import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildInteraction,
  buildPartnerPoints,
  buildPayment,
  buildProduct,
  buildProductSale,
} from '../../../test/factories';
import { deleteContact, openContactDetail } from '../../../test/flows/contacts';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { buildDelete } from '../../domain/edits';

const ana = buildContact({ name: 'Ana Robles', phone: '+12025550111' });
const contactId = ana.id;
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', daysPerUnit: 10 });
const unpaidSale = buildProductSale(shake, { contactId, qty: 3, date: '2027-03-03', unpaidAmount: '25' });
const debtRecords = { product: [shake], sale: [unpaidSale] };

async function openDetail(records) {
  const phone = await renderApp({ records: { contact: [ana], ...records } });
  await openContactDetail('Ana Robles');
  return phone;
}

describe('figures', () => {
  test.each(['Bought, $60', 'Owes, $25', 'Last contact, 12 days'])('shows "%s"', async (expected) => {
    const call = buildInteraction({ contactId, at: '2027-02-26T18:00:00.000Z' });

    await openDetail({ ...debtRecords, interaction: [call] });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('shows the last sale of a client who has no logged contact', async () => {
    await openDetail(debtRecords);

    expect(screen.getByLabelText('Last sale, 7 days')).toBeOnTheScreen();
  });

  test('shows the current points of a partner', async () => {
    const points = buildPartnerPoints({ contactId, month: '2027-03', points: '640' });

    await openDetail({ contact: [{ ...ana, type: 'partner' }], partnerPoints: [points] });

    expect(screen.getByLabelText('Mar points, 640')).toBeOnTheScreen();
  });

  test('shows the days of supply left', async () => {
    await openDetail(debtRecords);

    expect(screen.getByText('23 days left')).toBeOnTheScreen();
  });
});

describe('data', () => {
  test('shows the formatted phone', async () => {
    await openDetail();

    expect(screen.getByText('+1 202 555 0111')).toBeOnTheScreen();
  });

  test('shows the last editor', async () => {
    await openDetail();

    expect(screen.getByText(/^Edited by rosa@example.com · Mar 10/)).toBeOnTheScreen();
  });

  test('expands long notes', async () => {
    await openDetail({ contact: [{ ...ana, notes: 'Runs marathons. '.repeat(20) }] });

    await pressButton('Show more');

    expect(screen.getByText(/^Runs marathons/)).not.toHaveProp('numberOfLines', 3);
  });

  test('opens the sponsor', async () => {
    const sponsor = buildContact({ name: 'Will Dorsey', type: 'partner' });
    await openDetail({ contact: [sponsor, { ...ana, sponsorId: sponsor.id }] });

    await pressButton('Will Dorsey');

    expect(screen.getByRole('heading', { name: 'Will Dorsey' })).toBeOnTheScreen();
  });

  test('lists the people whom a partner sponsors', async () => {
    const sponsored = buildContact({ name: 'Will Dorsey', type: 'partner', sponsorId: contactId });

    await openDetail({ contact: [{ ...ana, type: 'partner' }, sponsored] });

    expect(screen.getByText('Will Dorsey')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('dials the phone', async () => {
    const phone = await openDetail();

    await pressButton('Call');

    expect(phone.services.linking.openUrl).toHaveBeenCalledWith('tel:+12025550111');
  });

  test.each([
    ['New sale', 'New sale'],
    ['Log interaction', 'Log interaction'],
    ['Schedule', 'New appointment'],
    ['Remind', 'New reminder'],
    ['Record payment', 'Record payment'],
  ])('%s opens the form "%s" for the contact', async (action, expectedTitle) => {
    await openDetail(debtRecords);

    await pressButton(action);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByText('Ana Robles')).toBeOnTheScreen();
  });

  test('converts a prospect to a client', async () => {
    const phone = await openDetail({ contact: [{ ...ana, type: 'prospect' }] });

    await pressButton('Convert to client');

    expect(phone.listServerRecords('contact')).toMatchObject([{ type: 'client' }]);
  });

  test('restores a converted prospect on Undo', async () => {
    await openDetail({ contact: [{ ...ana, type: 'prospect' }] });
    await pressButton('Convert to client');

    await pressButton('Undo');

    expect(screen.getByText('Prospect')).toBeOnTheScreen();
  });
});

describe('snooze', () => {
  test('shows the snooze chosen in the menu', async () => {
    await openDetail();
    await pressButton('More actions');

    await pressButton('Snooze 1 month');

    expect(screen.getByRole('button', { name: 'Snoozed until Apr 10' })).toBeOnTheScreen();
  });

  test('ends an active snooze', async () => {
    const phone = await openDetail({ contact: [{ ...ana, snoozedUntil: '2027-03-17' }] });

    await pressButton('End snooze');

    expect(phone.listServerRecords('contact')).toMatchObject([{ snoozedUntil: null }]);
  });

  test('hides a snooze that ended today', async () => {
    await openDetail({ contact: [{ ...ana, snoozedUntil: '2027-03-10' }] });

    expect(screen.queryByText('End snooze')).not.toBeOnTheScreen();
  });
});

describe('balance', () => {
  test('subtracts payments from the amount owed', async () => {
    await openDetail({ ...debtRecords, payment: [buildPayment({ contactId, amount: '10' })] });

    expect(screen.getByText('Owes $15.00')).toBeOnTheScreen();
  });

  test('shows an overpayment as credit', async () => {
    await openDetail({ ...debtRecords, payment: [buildPayment({ contactId, amount: '30' })] });

    expect(screen.getByText('$5.00 in credit')).toBeOnTheScreen();
  });

  test('offers no payment once settled', async () => {
    await openDetail({ ...debtRecords, payment: [buildPayment({ contactId, amount: '25' })] });

    expect(screen.queryByText('Record payment')).not.toBeOnTheScreen();
  });

  test('drafts a payment reminder with the amount owed', async () => {
    const phone = await openDetail(debtRecords);
    await pressButton('Send reminder');

    await pressButton('WhatsApp');

    expect(phone.services.linking.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent('$25.00')),
    );
  });
});

describe('delete', () => {
  test('warns with the amount owed', async () => {
    await openDetail(debtRecords);
    await pressButton('More actions');

    await pressButton('Delete');

    expect(screen.getByText(/^They still owe you \$25\.00/)).toBeOnTheScreen();
  });

  test('returns to a list without the contact', async () => {
    await renderApp({ records: { contact: [ana] } });

    await deleteContact('Ana Robles');

    expect(screen.getByText('Your people, in one place')).toBeOnTheScreen();
  });

  test('keeps the sales of the contact', async () => {
    const phone = await renderApp({ records: { contact: [ana], ...debtRecords } });

    await deleteContact('Ana Robles');

    expect(phone.listServerRecords('sale')).toHaveLength(1);
  });

  test('reports a delete by another phone', async () => {
    const phone = await openDetail();

    await phone.saveRemoteEdits([buildDelete('contact', contactId)]);

    expect(screen.getByText('This was deleted')).toBeOnTheScreen();
  });
});
