import { expect, test } from '../playwright/sceneFixtures';

test('menu', async ({ demoPage: page, t, captureScreen }) => {
  await page.getByRole('tab', { name: t('tabs.more') }).click();

  await expect(page.getByText('Rosa’s Wellness')).toBeVisible();
  await captureScreen(page, 'menu');
});

test('menu of a new business', async ({ emptyPage: page, t, captureScreen }) => {
  await page.getByRole('tab', { name: t('tabs.more') }).click();

  await expect(page.getByText('Rosa’s Wellness')).toBeVisible();
  await captureScreen(page, 'menu-empty');
});
