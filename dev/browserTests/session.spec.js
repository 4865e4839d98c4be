import { expect, test } from '../playwright/fixtures';

test('stays signed in after a restart', async ({ demoPage: page }) => {
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Rosa’s Wellness')).toBeVisible();
});

test('opens the same business for the co-owner', async ({ openApp, demoAccount }) => {
  const page = await openApp(demoAccount.coOwner);

  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Rosa’s Wellness')).toBeVisible();
});
