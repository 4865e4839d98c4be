import { screen } from '@testing-library/react-native';

import {
  buildBusiness,
  buildContact,
  buildInteraction,
  buildPartnerPoints,
  buildProduct,
  buildProductSale,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton } from '../../../test/screenActions';
import { buildPartner } from '../../../test/teamFactories';
import { buildDelete, buildUpdate } from '../../domain/edits';

const ana = buildContact();
const shake = buildProduct({ price: '20', cost: '12', points: '540' });

const buildAnaSale = (overrides, product = shake) =>
  buildProductSale(product, { contactId: ana.id, ...overrides });
const getButton = (name) => screen.getByRole('button', { name });

async function renderDashboard(records) {
  const phone = await renderApp({ records: { contact: [ana], product: [shake], ...records } });
  await openMoreScreen('Dashboard');
  return phone;
}

describe('goal', () => {
  test('shows the percentage reached and the points needed on each remaining day', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 3 })] });

    expect(screen.getByText('65%')).toBeOnTheScreen();
    expect(screen.getByText('40 points a day to finish')).toBeOnTheScreen();
  });

  test('shows the shortfall of the previous month', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 4, date: '2027-02-10' })] });

    await pressButton('Previous month');

    expect(screen.getByText('340 points short of the goal')).toBeOnTheScreen();
  });

  test('offers to set a goal in place of the percentage and the goal line when it is 0', async () => {
    await renderDashboard({ business: [buildBusiness({ pointsGoal: 0 })], sale: [buildAnaSale()] });

    expect(getButton('Set goal')).toBeOnTheScreen();
    expect(screen.queryByText('Goal')).not.toBeOnTheScreen();
  });

  test('caps a percentage that would not fit in the ring', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 100 })] });

    expect(screen.getByText('>999%')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('describes each of the six months in words', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 5, date: '2026-12-24' }), buildAnaSale()] });

    const bars = screen.getAllByRole('button', { name: /^\w+ 20\d\d, / });

    expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual([
      'October 2026, 0 points',
      'November 2026, 0 points',
      'December 2026, 2,700 points, goal reached',
      'January 2027, 0 points',
      'February 2027, 0 points',
      'March 2027, 540 points',
    ]);
  });

  test('opens the month of a tapped bar', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 5, date: '2026-12-24' })] });

    await pressButton(/^December 2026/);

    expect(screen.getByLabelText('2,700 of 2,500 points')).toBeOnTheScreen();
    expect(getButton(/^December 2026/)).toBeSelected();
  });

  test('explains itself before the first sale', async () => {
    await renderDashboard();

    expect(screen.getByText(/^The points from your sales will add up here/)).toBeOnTheScreen();
  });

  test('shortens the label of a very large value', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 300_000 })] });

    expect(getButton(/^March 2027, 162,000,000 points/)).toHaveTextContent(/162M/);
  });
});

describe('money', () => {
  test('shows a loss with its sign', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 2 }, { ...shake, price: '9.75' })] });

    expect(getButton('Profit, -$4.50')).toBeOnTheScreen();
  });

  test('the Sales tile opens the sales of the selected month', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 4, date: '2027-02-10' })] });
    await pressButton('Previous month');

    await pressButton('Sales, $80');

    expect(screen.getByText('4 Vanilla Shake')).toBeOnTheScreen();
  });

  test('the owed tile opens Owed to you', async () => {
    await renderDashboard({ sale: [buildAnaSale({ unpaidAmount: '15' })] });

    await pressButton('Owed to you, $15');

    expect(screen.getByRole('heading', { name: 'Owed to you' })).toBeOnTheScreen();
  });

  test('lists a top product with its units, points and amount', async () => {
    await renderDashboard({ sale: [buildAnaSale({ qty: 2 }), buildAnaSale()] });

    expect(getButton('Vanilla Shake')).toHaveTextContent(/3 units · 1,620 points\$60\.00/);
  });

  test('lists a deleted top client as "Deleted contact"', async () => {
    await renderDashboard({ sale: [buildProductSale(shake)] });

    expect(screen.getByText('Deleted contact')).toBeOnTheScreen();
  });
});

describe('partner row', () => {
  const will = buildPartner({ name: 'Will Dorsey', rank: 'Bronze' });
  const marchPoints = buildPartnerPoints({ contactId: will.id, points: '215' });
  const records = {
    contact: [will],
    partnerPoints: [marchPoints],
    interaction: [buildInteraction({ contactId: will.id, at: '2027-02-22T09:00:00.000Z' })],
  };

  const openPartnerForm = () => pressButton(/^Edit rank and points for Will Dorsey/);

  test('shows the rank, the points and the days since contact', async () => {
    await renderDashboard(records);

    expect(screen.getByText('Bronze · 16 days since contact')).toBeOnTheScreen();
    expect(screen.getByText('215')).toBeOnTheScreen();
  });

  test('shows the rank and points saved from the row', async () => {
    await renderDashboard(records);
    await openPartnerForm();

    await enterText('Rank (optional)', 'Silver');
    await enterText('March points (optional)', '480.5');
    await pressButton('Save');

    expect(screen.getByText('Silver · 16 days since contact')).toBeOnTheScreen();
    expect(screen.getByText('480.5')).toBeOnTheScreen();
  });

  test('shows points saved offline as a pending change', async () => {
    const phone = await renderDashboard(records);
    await phone.setConnected(false);
    await openPartnerForm();

    await enterText('March points (optional)', '480');
    await pressButton('Save');

    expect(screen.getByText('480')).toBeOnTheScreen();
    expect(screen.getByText('Offline · 1 pending change')).toBeOnTheScreen();
  });

  test('refuses negative points', async () => {
    await renderDashboard(records);
    await openPartnerForm();

    await enterText('March points (optional)', '-5');
    await pressButton('Save');

    expect(screen.getByText('Enter 0 or more.')).toBeOnTheScreen();
  });

  test('a change of rank keeps the points that a co-owner saved meanwhile', async () => {
    const phone = await renderDashboard(records);
    await openPartnerForm();
    await phone.saveRemoteEdits([buildUpdate('partnerPoints', marchPoints.id, { points: '300' })]);

    await enterText('Rank (optional)', 'Silver');
    await pressButton('Save');

    expect(phone.listServerRecords('partnerPoints')).toMatchObject([{ points: '300' }]);
  });

  test('the form says when a co-owner deletes the partner', async () => {
    const phone = await renderDashboard(records);
    await openPartnerForm();

    await phone.saveRemoteEdits([buildDelete('contact', will.id)]);

    expect(screen.getByText('This was deleted')).toBeOnTheScreen();
  });
});
