import { expect, test } from '../playwright/fixtures';
import { createInventoryActions } from '../playwright/inventoryActions';

test.use({ viewport: { width: 360, height: 640 }, locale: 'es-MX', datasetName: 'stress' });

test('a list that became empty under another screen shows rows again', async ({ demoPage: page, t }) => {
  const actions = createInventoryActions(page, t);
  await actions.openMoreTile('products');
  await actions.selectFilter('expiring');
  await actions.selectFilter('toOrder');
  await actions.selectFilter('archived');
  await actions.pressRow(/^Spiced Cocoa/);
  await actions.pressRow(t('inventory:archive.restore'));
  await actions.goBack();

  await actions.selectFilter('all');
  await actions.searchProducts('Spa Gift Set');

  await expect(page.getByRole('button', { name: 'Spa Gift Set' })).toBeVisible();
});
