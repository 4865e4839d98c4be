import { writeXlsx } from 'frontend/src/services/spreadsheets/writeXlsx';
import { buildProduct, buildReminder } from 'frontend/test/factories';

import { pullRecords, pushRecords } from '../lib/accounts';
import { createImportActions, pauseClock } from '../playwright/importActions';
import { expect, test } from '../playwright/sceneFixtures';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Villanueva de la Santísima Trinidad';

const SALES_CSV = `Date,Customer,Item,Qty,Unit Price
11/05/2025,Lorena Vidal,Green Juice,2,$42.00
12/03/2025,Paul Mercer,Green Juice,1,28
12/09/2025,${LONG_NAME},Green Juice,1,"$123,456,789.00"
12/10/2025,Paul Mercer,Green Juice,1.5,28
12/11/2025,Paul Mercer,Night Cream,1,35`;

const PRODUCTS_CSV = `Product,Price,Cost,Points,Stock,Expiry date
Green Juice,42,25.20,23.95,14,2035-12-31
Starter Kit,"1,100.00",700,500,,
Fórmula 1 Batido nutricional sabor chocolate con avellanas en edición familiar,123456789,0,0,999999,2035-12-31`;

const DOWNLINE_CSV = `Downline report
Name,Phone,Sponsor,Rank,PPV
Lorena Vidal,202 555 0181,Rosa Marín,Silver,640
Paul Mercer,202 555 0182,Lorena Vidal,Bronze,215.5
Irene Soto,,Lorena Vidal,Bronze,90`;

const CONTACTS_CSV = `First Name,Last Name,Mobile Phone,Notes
Lorena,Vidal,202 555 0191,
Julia,Mercer,202 555 0182,
Irene,Soto,202 555 0183,Likes vanilla
Omar,Haddad,555-0184,
${LONG_NAME},,202 555 0181,`;

function buildNamesCsv(rowCount) {
  return ['Name', ...Array.from({ length: rowCount }, (_, index) => `Contact ${index}`)].join('\n');
}

function waitForPulledRecord(page, recordId) {
  return page.waitForResponse(
    async (response) => response.url().includes('/sync/pull') && (await response.text()).includes(recordId),
  );
}

/** Runs `startWork` and stops the page's timers after its first batches. */
async function pauseDuringBatches(page, startWork) {
  await pauseClock(page);
  await startWork();
  await page.clock.runFor(2);
}

test('products and sales', async ({ emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await captureScreen(page, 'hub');
  await actions.openKind('sales');
  await captureScreen(page, 'sales-file');

  await actions.pressButton(t('file.productsFirst'));
  await actions.pickFile('catalog.pdf', '%PDF-1.7');
  await expect(page.getByText(t('fileErrors.unsupported'))).toBeVisible();
  await captureScreen(page, 'products-file-error');
  await actions.pickFile('prices.csv', PRODUCTS_CSV);
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('sections.new.hint'))).toBeVisible();
  await captureScreen(page, 'products-preview');
  await actions.startImport();
  await actions.pressButton(t('summary.undo'));
  await captureScreen(page, 'products-undo-dialog');
  await actions.pressButton(translate('cancel'));
  await actions.pressButton(t('done'));

  await actions.pickFile('Sales 2025.csv', SALES_CSV);
  await captureScreen(page, 'sales-columns');
  await actions.pressButton(t('fields.unitCost'));
  await captureScreen(page, 'column-picker');
  await actions.pressButton(t('columns.skipField'));
  await captureScreen(page, 'sales-columns-end');
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('sections.invalid.hint'))).toBeVisible();
  await captureScreen(page, 'sales-preview');
  await actions.selectStatus('new');
  await actions.scrollBy(2000);
  await captureScreen(page, 'sales-preview-new');
  await actions.startImport();
  await expect(page.getByText(t('summary.saved'))).toBeVisible();
  await captureScreen(page, 'summary');
  await actions.pressButton(t('summary.undo'));
  await captureScreen(page, 'undo-dialog');
});

test('monthly sheets', async ({ emptyAccount, openApp, t: translate, captureScreen }) => {
  await pushRecords(emptyAccount, { product: [buildProduct({ name: 'Green Juice', points: '23.95' })] });
  const columns = ['Date', 'Client', 'Product', 'Qty', 'Points'].map((header) => ({ header, type: 'text' }));
  const workbook = await writeXlsx([
    { name: 'Nov 2025', columns, rows: [['2025-11-05', 'Lorena Vidal', 'Green Juice', '2', '47.9']] },
    { name: 'Dec 2025', columns, rows: [['2025-12-03', 'Paul Mercer', 'Green Juice', '1', '23.95']] },
  ]);
  const page = await openApp(emptyAccount);
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('sales');

  await actions.pickFile('Sales 2025.xlsx', workbook);
  await expect(page.getByRole('radio', { name: 'Dec 2025' })).toBeVisible();
  await captureScreen(page, 'sheets-columns');
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('sections.new.hint'))).toBeVisible();
  await captureScreen(page, 'row-total-question');
  await actions.startImport();
  await expect(page.getByText(t('summary.saved'))).toBeVisible();
  await captureScreen(page, 'next-sheet');
  await actions.pressButton(t('summary.undo'));
  await actions.confirmUndo();
  await expect(page.getByText(t('summary.undone'))).toBeVisible();
  await captureScreen(page, 'undone');
});

test('partners and contacts', async ({ emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('partners');
  await captureScreen(page, 'partners-file');
  await actions.pickFile('report.csv', 'Who,Rank\nLorena Vidal,Silver');
  await captureScreen(page, 'columns-missing');
  await actions.goBack();
  await actions.pickFile('downline.csv', DOWNLINE_CSV);
  await actions.pressButton(t('columns.month'));
  await captureScreen(page, 'month-picker');
  await page.getByRole('radio').first().click();
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('sections.new.hint'))).toBeVisible();
  await captureScreen(page, 'partners-preview');
  await actions.startImport();
  await actions.pressButton(t('done'));

  await actions.openKind('contacts');
  await captureScreen(page, 'contacts-file');
  const fileChooser = await actions.openFileChooser();
  await captureScreen(page, 'file-opening');
  await fileChooser.setFiles({ name: 'empty.csv', mimeType: 'text/csv', buffer: Buffer.from('Name') });
  await expect(page.getByText(t('fileErrors.empty'))).toBeVisible();
  await captureScreen(page, 'file-empty');
  await actions.pickFile('list.csv', 'Omar Haddad;202 555 0184');
  await captureScreen(page, 'columns-without-header');
  await actions.goBack();
  await actions.pickFile('contacts.csv', CONTACTS_CSV);
  await actions.pressButton('First Name + Last Name');
  await captureScreen(page, 'column-picker-multiple');
  await actions.pressButton(t('done'));
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('sections.questions.hint'))).toBeVisible();
  await captureScreen(page, 'questions');
  await actions.pressButton(LONG_NAME);
  await captureScreen(page, 'question-sheet');
  await page.getByRole('radio', { name: 'Lorena Vidal' }).click();
  await actions.selectStatus('updated');
  await captureScreen(page, 'preview-updates');
  await actions.selectStatus('duplicate');
  await captureScreen(page, 'preview-duplicates');

  await actions.goBack();
  await actions.goBack();
  await actions.pickFile('contacts.csv', 'Name\nLorena Vidal');
  await actions.pressButton(t('continue'));
  await actions.selectStatus('new');
  await captureScreen(page, 'preview-nothing-new');
});

test('progress and full storage', async ({ emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('contacts');
  await actions.pickFile('contacts.csv', buildNamesCsv(6000));
  await actions.setOffline(true);

  await pauseDuringBatches(page, () => actions.pressButton(t('continue')));
  await captureScreen(page, 'progress-reading');
  await page.clock.resume();
  await expect(actions.importButton).toBeEnabled();
  await pauseDuringBatches(page, actions.startImport);
  await captureScreen(page, 'progress-saving');
  await page.evaluate(() => {
    const failWrite = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
    Storage.prototype.setItem = failWrite;
    IDBObjectStore.prototype.put = failWrite;
  });
  await page.clock.resume();
  await expect(page.getByText(t('summary.stopped'))).toBeVisible();
  await captureScreen(page, 'stopped');
});

test('undo in progress', async ({ emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('contacts');
  await actions.pickFile('contacts.csv', buildNamesCsv(3000));
  await actions.setOffline(true);
  await actions.pressButton(t('continue'));
  await actions.startImport();
  await actions.pressButton(t('summary.undo'));

  await pauseDuringBatches(page, actions.confirmUndo);
  await expect(page.getByText(t('progress.undoing'))).toBeVisible();
  await captureScreen(page, 'progress-undoing');
});

test('undo that keeps records', async ({ emptyAccount, emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('contacts');
  await actions.pickFile('contacts.csv', buildNamesCsv(3));
  await actions.pressButton(t('continue'));
  await actions.startImport();
  await expect.poll(() => pullRecords(emptyAccount, 'contact')).toHaveLength(3);

  const contacts = await pullRecords(emptyAccount, 'contact');
  const reminders = contacts.slice(0, 2).map(({ id }) => buildReminder({ contactId: id }));
  await Promise.all([
    waitForPulledRecord(page, reminders[0].id),
    pushRecords(emptyAccount, { reminder: reminders }),
  ]);
  await actions.pressButton(t('summary.undo'));
  await actions.confirmUndo();
  await expect(page.getByText(t('summary.retainedRecords', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'undone-with-kept-records');
});

test('address book', async ({ emptyPage: page, t: translate, captureScreen }) => {
  const { t, ...actions } = createImportActions(page, translate);
  async function captureState(storageKey, state) {
    await actions.goBack();
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [storageKey, state]);
    await actions.pressButton(t('hub.addressBookHint'));
    await captureScreen(page, `address-book-${state}`);
  }
  await actions.openHub();
  await actions.pressButton(t('export.title'));
  await captureScreen(page, 'export-empty');
  for (const access of ['requestable', 'blocked', 'limited']) {
    await captureState('standIn.addressBookAccess', access);
  }

  await actions.pressButton(t('addressBook.shareMore'));
  await page.getByRole('checkbox', { name: 'Adriana' }).click();
  await page.getByRole('checkbox', { name: 'Beatriz' }).click();
  await captureScreen(page, 'address-book');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'address-book-no-results');
  await actions.pressButton(t('addressBook.continueWith', { count: 2 }));
  await captureScreen(page, 'address-book-preview');
  await actions.startImport();
  await expect(page.getByText(t('summary.saved'))).toBeVisible();
  await captureScreen(page, 'address-book-summary');
  for (const result of ['loading', 'failed', 'empty']) {
    await captureState('standIn.addressBookResult', result);
  }
});

test('before the first sync', async ({ demoAccount, openLoadingApp, t: translate, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(demoAccount);
  const { t, ...actions } = createImportActions(page, translate);
  await actions.openHub();
  await actions.openKind('contacts');
  await actions.pickFile('list.csv', 'Name\nOmar Haddad');
  await actions.pressButton(t('continue'));
  await expect(page.getByText(t('firstSyncPending'))).toBeVisible();
  await captureScreen(page, 'preview-first-sync');

  await actions.goBack();
  await actions.goBack();
  await actions.goBack();
  await actions.pressButton(t('export.title'));
  await captureScreen(page, 'export-loading');
  await completePull();
  await expect(page.getByRole('button', { name: t('export.share') })).toBeEnabled();
  await actions.setOffline(true);
  await captureScreen(page, 'export-offline');
  await actions.goBack();
  await actions.scrollBy(-2000);
  await captureScreen(page, 'hub-offline');
});
