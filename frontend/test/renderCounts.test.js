import { screen } from '@testing-library/react-native';

import { buildCreate } from '../src/domain/edits';
import { generateTestId } from './factories';
import { openRoute } from './flows/routes';
import { generateBusiness, NOW } from './generatedBusiness';
import { createSignedInPhone, launchApp } from './renderApp';
import { recordRenders, setUpProfiling } from './renderProfiler';
import { enterText, openTab, pressButton, pressElement } from './screenActions';

function mockProfiledModule(modulePath, getId, exportName = 'default') {
  const { addProfiler } = jest.requireActual('./renderProfiler');
  const actualModule = jest.requireActual(modulePath);
  return { __esModule: true, ...actualModule, [exportName]: addProfiler(actualModule[exportName], getId) };
}

jest.mock('@shopify/flash-list', () => mockProfiledModule('@shopify/flash-list', () => 'list', 'FlashList'));
// A Profiler around the memoized card would also report the renders that the card skips.
jest.mock('../src/screens/myDay/CardActions', () =>
  mockProfiledModule('../src/screens/myDay/CardActions', ({ card }) => `card:${card.key}`),
);
jest.mock('../src/screens/myDay/MyDayScreen', () =>
  mockProfiledModule('../src/screens/myDay/MyDayScreen', () => 'tab:MyDay'),
);
jest.mock('../src/screens/contacts/ContactsScreen', () =>
  mockProfiledModule('../src/screens/contacts/ContactsScreen', () => 'tab:Contacts'),
);
jest.mock('../src/screens/assistant/ChatScreen', () =>
  mockProfiledModule('../src/screens/assistant/ChatScreen', () => 'tab:Chat'),
);
jest.mock('../src/screens/more/MoreScreen', () =>
  mockProfiledModule('../src/screens/more/MoreScreen', () => 'tab:More'),
);

// Each list below has more rows than this, and each row has at least one text.
const MAX_TEXT_COUNT = 250;

const records = generateBusiness({ seed: 1, size: 'large' });
let phone;

// The first sync of the large business takes seconds, so every test launches the app on the same phone.
beforeAll(async () => {
  setUpProfiling();
  phone = await createSignedInPhone({ records, now: NOW });
});

beforeEach(() => launchApp(phone.services));

/** Resolves to the distinct ids, among those that start with `prefix`, of the Profilers that `action` renders. */
async function listRenderedIds(prefix, action) {
  const ids = (await recordRenders(action)).map(({ id }) => id);
  return [...new Set(ids)].filter((id) => id.startsWith(prefix));
}

async function markFirstCardContacted() {
  await pressElement(screen.getAllByText('Mark contacted')[0]);
}

async function openEveryTab() {
  for (const name of ['Contacts', 'Lía', 'More', 'My Day']) {
    await openTab(name);
  }
}

const countTexts = () => screen.getAllByText(/./).length;

test('marking one card contacted re-renders no other card', async () => {
  const shownIds = await listRenderedIds('card', phone.restartApp);

  const renderedIds = await listRenderedIds('card', markFirstCardContacted);

  expect(shownIds.length).toBeGreaterThan(5);
  expect(renderedIds.filter((id) => shownIds.includes(id))).toEqual([]);
});

test('typing in a form re-renders no list', async () => {
  const shownIds = await listRenderedIds('list', () => openTab('Contacts'));
  await openRoute('ContactForm');

  const renderedIds = await listRenderedIds('list', () => enterText('Name', 'Diana'));

  expect(shownIds).toEqual(['list']);
  expect(renderedIds).toEqual([]);
});

test('a save renders only the visible tab', async () => {
  await openEveryTab();

  const renderedIds = await listRenderedIds('tab', markFirstCardContacted);

  expect(renderedIds).toEqual(['tab:MyDay']);
});

test('a pulled change renders only the visible tab', async () => {
  const interaction = { id: generateTestId(), contactId: records.contact[1].id, kind: 'call', at: NOW };
  await openEveryTab();
  await openTab('More');

  const renderedIds = await listRenderedIds('tab', () =>
    phone.saveRemoteEdits([buildCreate('interaction', interaction)]),
  );

  expect(renderedIds).toEqual(['tab:More']);
});

test('Contact detail adds one page of supply bars on "Show more"', async () => {
  await openRoute('ContactDetail', { id: records.contact[0].id });

  await pressButton(/^Show more$/);

  expect(screen.getAllByRole('progressbar')).toHaveLength(16);
});

describe('renders a bounded number of rows', () => {
  test.each([
    ['Main', { screen: 'Contacts' }],
    ['Main', { screen: 'Chat' }],
    ['ContactDetail', { id: records.contact[0].id }],
    ['Products', { filter: 'all' }],
    ['Products', { filter: 'toOrder' }],
    ['ProductDetail', { id: records.product[0].id }],
    ['Consumption', {}],
    ['Sales', {}],
    ['Receivables', {}],
    ['Team', {}],
    ['TeamPoints', {}],
  ])('on %s %j', async (routeName, params) => {
    await openRoute(routeName, params);

    expect(countTexts()).toBeLessThan(MAX_TEXT_COUNT);
  });

  test.each([
    ['contact', /^Client, /],
    ['product', 'Add product'],
  ])('in the %s picker', async (_entity, buttonName) => {
    await openRoute('SaleForm');

    await pressButton(buttonName);

    expect(countTexts()).toBeLessThan(MAX_TEXT_COUNT);
  });

  test('on My Day after "Show all"', async () => {
    await pressButton(/^Show all .*Restock overdue/);

    expect(countTexts()).toBeLessThan(MAX_TEXT_COUNT);
  });
});
