import { toLocalDate } from 'frontend/src/utils/dates';
import { buildContact, buildProduct, buildProductSale } from 'frontend/test/factories';

import { createOwner, pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

function pushSale(account, productFields) {
  const contact = buildContact();
  const product = buildProduct(productFields);
  const sale = buildProductSale(product, { contactId: contact.id, date: toLocalDate(Date.now()) });
  return pushRecords(account, { contact: [contact], product: [product], sale: [sale] });
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.parentElement.scrollIntoView());
}

test('six months', async ({ demoPage: page, t, captureScreen }) => {
  const { openMoreTile, pressButton, scrollBy } = createScreenActions(page, t);
  await openMoreTile('dashboard');
  await expect(page.getByText(t('dashboard:chart.title'))).toBeVisible();
  await captureScreen(page, 'current-month');

  await pressButton(t('sales:previousMonth'));
  await scrollBy(80);
  await captureScreen(page, 'previous-month');

  await scrollToHeading(page, t('dashboard:partners.title'));
  await captureScreen(page, 'partners');

  await scrollToHeading(page, t('dashboard:topProducts'));
  await captureScreen(page, 'top-products');

  await scrollToHeading(page, t('dashboard:topClients'));
  await captureScreen(page, 'top-clients');

  await pressButton(t('dashboard:partners.edit', { name: 'Carmen', pointsText: '' }).split(',')[0]);
  await captureScreen(page, 'partner-form');

  await page.getByRole('textbox').last().fill('-5');
  await pressButton(t('save'));
  await captureScreen(page, 'partner-form-error');
});

test('new business', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { openMoreTile, scrollBy } = createScreenActions(page, t);
  await openMoreTile('dashboard');
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByText(t('dashboard:chart.empty'))).toBeVisible();
  await captureScreen(page, 'no-data');

  await scrollBy(2000);
  await captureScreen(page, 'no-partners-or-sales');

  await scrollBy(-2000);
  await pushSale(emptyAccount, { points: '98765432100' });
  await expect(page.getByText(t('dashboard:goal.reached'))).toBeVisible();
  await captureScreen(page, 'one-very-large-month');
});

test('goal of 0 and a loss', async ({ openApp, backend, t, captureScreen }) => {
  const account = await createOwner(backend, { pointsGoal: 0 });
  await pushSale(account, { price: '20', cost: '64.5', points: '23.95' });
  const page = await openApp(account);
  const { openMoreTile, setOffline } = createScreenActions(page, t);
  await openMoreTile('dashboard');
  await expect(page.getByText(t('dashboard:chart.title'))).toBeVisible();
  await captureScreen(page, 'no-goal-and-loss');

  await setOffline(true);
  await captureScreen(page, 'offline');
});
