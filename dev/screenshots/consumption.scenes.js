import { addDays, toLocalDate } from 'frontend/src/utils/dates';
import { buildConsumption, buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { createInventoryActions } from '../playwright/inventoryActions';
import { expect, test } from '../playwright/sceneFixtures';

test('history', async ({ demoPage: page, t, captureScreen }) => {
  const actions = createInventoryActions(page, t);
  await actions.openMoreTile('consumption');
  await expect(page.getByText(t('consumption:nextRestock'))).toBeVisible();
  await captureScreen(page, 'products');

  await actions.scrollBy(480);
  await captureScreen(page, 'history');

  await actions.pressRow(`· ${t('inventory:unitCount', { count: 1 })}`);
  await captureScreen(page, 'edit');

  await actions.pressButton('consumption:form.delete');
  await captureScreen(page, 'delete');
});

test('new business', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const actions = createInventoryActions(page, t);
  await actions.openMoreTile('consumption');
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByRole('heading', { name: t('consumption:emptyTitle') })).toBeVisible();
  await captureScreen(page, 'empty');

  await actions.pressButton('consumption:logUse');
  await captureScreen(page, 'log-use');

  await actions.pressButton('consumption:form.save');
  await captureScreen(page, 'log-use-error');

  await actions.pressClose();
  const products = [
    buildProduct({ daysPerUnit: 10 }),
    buildProduct({ name: 'Mixer Bottle', daysPerUnit: 0 }),
  ];
  const date = addDays(toLocalDate(Date.now()), -12);
  await pushRecords(emptyAccount, {
    product: products,
    consumption: products.map(({ id }) => buildConsumption({ productId: id, date })),
  });
  await expect(page.getByText(t('consumption:noRestockDate'))).toBeVisible();
  await actions.setOffline(true);
  await captureScreen(page, 'ran-out-offline');
});
