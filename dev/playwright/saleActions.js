/** Sells one Vanilla Shake to Ana Robles, in English. Starts and ends on any tab. */
export async function recordSale(page) {
  await page.getByRole('button', { name: 'Sale', exact: true }).click();
  await page.getByRole('button', { name: 'Client, ' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ana Robles' }).click();
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Vanilla Shake' }).click();
  await page.getByRole('button', { name: 'Save sale' }).click();
}
