import { expect, test } from '../playwright/sceneFixtures';

test('templates', async ({ emptyPage: page, t, captureScreen }) => {
  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await page.getByRole('button', { name: t('more:settingsHint') }).click();
  await page.getByRole('button', { name: t('messages:title') }).click();
  await expect(page.getByText(t('messages:neverAutomatic'))).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: t('myDay:reasons.restockDue') }).click();
  await captureScreen(page, 'template-form');

  await page.getByLabel(t('messages:templateLabel')).fill('{?}');
  await page.getByRole('button', { name: t('messages:save') }).click();
  await captureScreen(page, 'template-error');
});
