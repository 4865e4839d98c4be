import { screen } from '@testing-library/react-native';

import { buildInteraction, buildPartnerPoints } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton, selectChip } from '../../../test/screenActions';
import { buildDeepTeam, buildPartner } from '../../../test/teamFactories';
import { buildDelete } from '../../domain/edits';

const carmen = buildPartner({ name: 'Carmen', rank: 'Silver' });
const will = buildPartner({ name: 'Will', sponsorId: carmen.id });
const hector = buildPartner({ name: 'Héctor', sponsorId: will.id });

const buildPoints = (contact, month, points) => buildPartnerPoints({ contactId: contact.id, month, points });

const TEAM_RECORDS = {
  contact: [carmen, will, hector],
  partnerPoints: [
    buildPoints(carmen, '2027-02', '500'),
    buildPoints(carmen, '2027-03', '640'),
    buildPoints(will, '2027-01', '600'),
    buildPoints(will, '2027-02', '300'),
    buildPoints(will, '2027-03', '215'),
  ],
  interaction: [
    buildInteraction({ contactId: carmen.id, at: '2027-03-07T09:00:00.000Z' }),
    buildInteraction({ contactId: will.id }),
  ],
};

const getRow = (name) => screen.getByRole('button', { name });
const listShownNames = () =>
  screen.queryAllByText(/^(Carmen|Will|Héctor)$/).map((text) => text.props.children);

async function renderTeam(records = TEAM_RECORDS) {
  const phone = await renderApp({ records });
  await openMoreScreen('Team');
  return phone;
}

describe('tree', () => {
  test('a row shows own points, rank, change, days since contact and group points', async () => {
    await renderTeam();

    expect(getRow('Carmen')).toHaveTextContent(/640.*Silver.*\+140 vs Feb.*3 days since contact.*Group 855/);
  });

  test('shows the figures of the previous month', async () => {
    await renderTeam();

    await pressButton('Previous month');

    expect(getRow('Will')).toHaveTextContent(/−300 vs Jan/);
  });

  test('shows last month’s points, not a decrease, until this month’s are entered', async () => {
    await renderTeam({ contact: [carmen], partnerPoints: [buildPoints(carmen, '2027-02', '500')] });

    expect(getRow('Carmen')).toHaveTextContent(/Feb: 500/);
  });

  test('collapsing a partner replaces the descendants with their count', async () => {
    await renderTeam();

    await pressButton('Hide the partners under Carmen');

    expect(listShownNames()).toEqual(['Carmen']);
    expect(screen.getByText('+2 partners')).toBeOnTheScreen();
  });

  test('expands one level at a time after Collapse all', async () => {
    await renderTeam();
    await pressButton('Collapse all');

    await pressButton('Show the partners under Carmen');

    expect(listShownNames()).toEqual(['Carmen', 'Will']);
  });

  test('lists every partner of a sponsor cycle', async () => {
    await renderTeam({ contact: [{ ...carmen, sponsorId: hector.id }, will, hector] });

    expect(listShownNames()).toEqual(['Carmen', 'Will', 'Héctor']);
  });

  test('lists the descendants of a collapsed sponsor who is deleted', async () => {
    const phone = await renderTeam();
    await pressButton('Hide the partners under Carmen');

    await phone.saveRemoteEdits([buildDelete('contact', carmen.id)]);

    expect(listShownNames()).toEqual(['Will', 'Héctor']);
  });

  test('renders only the first rows of 2,000 partners', async () => {
    await renderTeam({ contact: buildDeepTeam({ partnerCount: 2000, levelCount: 30 }) });

    expect(screen.getByText('Points from 2,000 partners')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Partner \d+$/).length).toBeLessThan(50);
  });

  test('names the level and sponsor of a row that is too deep to indent', async () => {
    await renderTeam({ contact: buildDeepTeam({ partnerCount: 6, levelCount: 6 }) });

    expect(getRow('Partner 0006')).toHaveTextContent(/Level 6 · under Partner 0005/);
  });

  test('lists a partner added from the empty state', async () => {
    await renderTeam({});
    await pressButton('Add partner');

    await enterText('Name', 'Carmen');
    await pressButton('Save contact');

    expect(listShownNames()).toEqual(['Carmen']);
  });
});

describe('search', () => {
  test('finds a partner under a collapsed sponsor, ignoring accents', async () => {
    await renderTeam();
    await pressButton('Collapse all');

    await enterText('Search name or rank', 'hector');

    expect(listShownNames()).toEqual(['Héctor']);
  });

  test('shows the no-results state when no partner matches', async () => {
    await renderTeam();

    await enterText('Search name or rank', 'Zoe');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });
});

describe('Needs support', () => {
  test('lists only the partners who need support', async () => {
    await renderTeam();

    await selectChip('Needs support · 2');

    expect(listShownNames()).toEqual(['Will', 'Héctor']);
  });

  test('shows the text of each reason', async () => {
    await renderTeam();

    await selectChip('Needs support · 2');

    expect(getRow('Will')).toHaveTextContent(/Down a third or more in February/);
    expect(getRow('Héctor')).toHaveTextContent(/No contact in the last 14 days.*No points in February/);
  });

  test('shows the empty state when no partner needs support', async () => {
    await renderTeam({ ...TEAM_RECORDS, contact: [carmen] });

    await selectChip('Needs support · 0');

    expect(screen.getByText('Everyone is on track')).toBeOnTheScreen();
  });
});

describe('a partner’s detail', () => {
  test('lists the people they sponsor directly', async () => {
    await renderTeam();

    await pressButton('Carmen');

    expect(listShownNames()).toEqual(['Carmen', 'Will']);
  });

  test('charts the points saved for a tapped month', async () => {
    await renderTeam();
    await pressButton('Carmen');
    await pressButton('January 2027, 0 points');

    await enterText('January points (optional)', '410');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'January 2027, 410 points' })).toBeOnTheScreen();
  });
});
