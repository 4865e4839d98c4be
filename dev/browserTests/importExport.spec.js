import { readFile } from 'node:fs/promises';

import { addCoOwner, pullRecords } from '../lib/accounts';
import { expect, test } from '../playwright/fixtures';
import { createImportActions } from '../playwright/importActions';

async function importFile(actions, kind, fileName, content) {
  await actions.openKind(kind);
  await actions.pickFile(fileName, content);
  await actions.pressButton('Continue');
  await actions.startImport();
  await actions.pressButton('Done');
}

async function listContactNames(account) {
  return (await pullRecords(account, 'contact')).map(({ name }) => name).sort();
}

async function listSaleLines(account) {
  const sales = await pullRecords(account, 'sale');
  return sales
    .flatMap(({ date, lines }) => lines.map(({ qty, unitPrice }) => `${date} ${qty} ${Number(unitPrice)}`))
    .sort();
}

test('an offline import survives a restart and reaches the co-owner', async ({
  backend,
  emptyAccount,
  emptyPage: page,
  t,
}) => {
  const coOwner = await addCoOwner(backend, emptyAccount);
  const actions = createImportActions(page, t);
  await actions.openHub();
  await page.route('**/sync/push*', (route) => route.abort());
  await importFile(actions, 'contacts', 'contacts.csv', 'Nombre;Teléfono\nInés Peña;202 555 0143');

  await page.reload();
  await page.unroute('**/sync/push*');

  await expect.poll(() => listContactNames(coOwner)).toEqual(['Inés Peña']);
});

test('an exported workbook fills an empty business', async ({
  demoAccount,
  demoPage,
  emptyAccount,
  emptyPage,
  t,
}) => {
  const exportActions = createImportActions(demoPage, t);
  await exportActions.openHub();
  await exportActions.pressButton('Export my data');
  const [download] = await Promise.all([
    demoPage.waitForEvent('download'),
    exportActions.pressButton('Share Excel file'),
  ]);
  const workbook = await readFile(await download.path());

  const importActions = createImportActions(emptyPage, t);
  await importActions.openHub();
  for (const kind of ['contacts', 'products', 'sales']) {
    await importFile(importActions, kind, download.suggestedFilename(), workbook);
  }

  await expect.poll(() => listSaleLines(emptyAccount)).toEqual(await listSaleLines(demoAccount));
  expect(await listContactNames(emptyAccount)).toEqual(await listContactNames(demoAccount));
});
