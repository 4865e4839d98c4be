import { buildContact, buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/fixtures';
import { fillSaleForm } from '../playwright/saleActions';

test.use({ viewport: { width: 360, height: 640 } });

test('a sale that stock refuses scrolls back to the shortage', async ({ emptyAccount, openApp }) => {
  await pushRecords(emptyAccount, { contact: [buildContact()], product: [buildProduct()] });
  const page = await openApp(emptyAccount);
  await fillSaleForm(page);
  await page.getByRole('radio', { name: 'Part paid' }).click();
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('5');
  await page.getByRole('switch', { name: 'Shipped by my company' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Only 0 in stock.')).not.toBeInViewport();

  await page.getByRole('button', { name: 'Save sale' }).click();

  await expect(page.getByText('Only 0 in stock.')).toBeInViewport({ ratio: 1 });
});
