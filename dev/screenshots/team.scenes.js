import { buildContact, buildInteraction } from 'frontend/test/factories';
import { buildDeepTeam } from 'frontend/test/teamFactories';

import { pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

const CHART_BAR_NAME = /\d{4}, /;

const getPointsInput = (page, partnerName) => page.getByRole('textbox', { name: partnerName });

test('demo team', async ({ demoPage: page, t, captureScreen }) => {
  const { openMoreTile, pressButton, scrollBy, setOffline } = createScreenActions(page, t);
  await openMoreTile('team');
  await expect(page.getByText(t('team:summary.enterPoints'))).toBeVisible();
  await captureScreen(page, 'tree');

  await scrollBy(260);
  await captureScreen(page, 'tree-scrolled');

  await pressButton(t('team:tree.collapseAll'));
  await pressButton(t('sales:previousMonth'));
  await captureScreen(page, 'collapsed-previous-month');

  await pressButton(t('sales:nextMonth'));
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'needs-support');

  await pressButton(t('team:summary.enterPoints'));
  await captureScreen(page, 'points');

  await getPointsInput(page, 'Brenda').fill('412');
  await page.keyboard.press('Enter');
  await expect(getPointsInput(page, 'Carmen')).toBeFocused();
  await getPointsInput(page, 'Carmen').fill('1..5');
  await expect(page.getByText(t('validation:invalidNumber'))).toBeVisible();
  await captureScreen(page, 'points-error');

  await page.getByRole('searchbox', { name: t('team:teamPoints.search') }).fill('Zacarías');
  await captureScreen(page, 'points-no-results');

  await pressButton(t('components:close'));
  await pressButton(t('discardDialog.confirm'));
  await page.getByRole('radio').first().click();
  await page.getByRole('searchbox', { name: t('team:search') }).fill('Zacarías');
  await captureScreen(page, 'no-results');

  await page.getByRole('searchbox', { name: t('team:search') }).fill('carmen');
  await setOffline(true);
  await captureScreen(page, 'search-offline');

  await setOffline(false);
  await pressButton(/^Carmen/);
  await page.getByText(t('team:partnerSection.sponsored')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'partner-detail');

  await pressButton(CHART_BAR_NAME);
  await captureScreen(page, 'partner-points');

  await page.getByRole('textbox').last().fill('-5');
  await pressButton(t('save'));
  await captureScreen(page, 'partner-points-error');
});

test('from no partners to 2,000', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { openMoreTile, pressButton, scrollBy } = createScreenActions(page, t);
  await openMoreTile('team');
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByText(t('team:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  const now = new Date().toISOString();
  const partner = buildContact({ name: 'Nora Vidal', type: 'partner', createdAt: now });
  await pushRecords(emptyAccount, {
    contact: [partner],
    interaction: [buildInteraction({ contactId: partner.id, at: now })],
  });
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'needs-support-empty');

  await page.getByRole('radio').first().click();
  await pressButton(partner.name);
  await page.getByText(t('team:partnerSection.addHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'partner-detail-empty');

  await pressButton(t('components:back'));
  await pushRecords(emptyAccount, { contact: buildDeepTeam({ partnerCount: 2000, levelCount: 30 }) });
  await expect(page.getByText(/ 2.?001 /)).toBeVisible();
  await scrollBy(220);
  await captureScreen(page, 'deep-tree');

  await scrollBy(2550);
  await captureScreen(page, 'deep-tree-scrolled');

  await scrollBy(-5000);
  await pressButton(t('team:summary.enterPoints'));
  await getPointsInput(page, 'Partner 0002').fill('-5');
  await scrollBy(50_000);
  await expect(getPointsInput(page, 'Partner 0002')).toBeHidden();
  await pressButton(t('team:teamPoints.save', { count: 1 }));
  await expect(getPointsInput(page, 'Partner 0002')).toBeFocused();
  await captureScreen(page, 'points-scrolled-back-to-error');
});
