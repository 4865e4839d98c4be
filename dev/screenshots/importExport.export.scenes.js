import { buildContact, buildProduct } from 'frontend/test/factories';

import { pushRecords } from '../lib/accounts';
import { createImportActions, pauseClock } from '../playwright/importActions';
import { expect, test } from '../playwright/sceneFixtures';

async function rejectDownloads(page) {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('storage is full');
    };
  });
}

test('export', async ({ demoPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.pressButton(t('export.title'));

  await expect(page.getByRole('button', { name: t('export.share') })).toBeEnabled();
  await captureScreen(page, 'export');

  await pauseClock(page);
  await actions.pressButton(t('export.share'));
  await captureScreen(page, 'export-preparing');
  await rejectDownloads(page);
  await page.clock.resume();
  await expect(page.getByText(t('export.failed'))).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('several files', async ({ emptyAccount, openApp, t: translate, captureScreen }) => {
  const contact = Array.from({ length: 650 }, (_, index) =>
    buildContact({ name: `Contact ${index}`, notes: String(index).padEnd(5000, '.') }),
  );
  await pushRecords(emptyAccount, { contact, product: [buildProduct()] });
  const page = await openApp(emptyAccount);
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.pressButton(t('export.title'));

  await actions.pressButton(t('export.share'));
  await Promise.all([
    page.waitForEvent('download'),
    actions.pressButton(t('export.files.name', { number: 1 })),
  ]);
  await captureScreen(page, 'export-files');

  await pauseClock(page);
  await actions.pressButton(t('export.files.name', { number: 2 }));
  await captureScreen(page, 'export-files-preparing');
  await rejectDownloads(page);
  await page.clock.resume();
  await expect(page.getByText(t('export.failed'))).toBeVisible();
  await captureScreen(page, 'export-files-failed');
});
