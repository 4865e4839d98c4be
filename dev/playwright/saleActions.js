/** Opens a new sale of one Vanilla Shake to Ana Robles, in English. Starts on any tab. */
export async function fillSaleForm(page) {
  await page.getByRole('button', { name: 'Sale', exact: true }).click();
  await page.getByRole('button', { name: 'Client, ' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ana Robles' }).click();
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Vanilla Shake' }).click();
}

/** Saves the sale of fillSaleForm. Ends on the tab where it started. */
export async function recordSale(page) {
  await fillSaleForm(page);
  await page.getByRole('button', { name: 'Save sale' }).click();
}
