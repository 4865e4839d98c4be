import { addDays, toLocalDate } from 'frontend/src/utils/dates';

import { generateEmail } from '../lib/accounts';
import { createAccountActions } from '../playwright/accountActions';
import { expect, test } from '../playwright/fixtures';
import { recordSale } from '../playwright/saleActions';

const getButton = (page, name) => page.getByRole('button', { name });
const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

async function addProduct(page) {
  await getButton(page, 'Add your products').click();
  await getInput(page, 'Name').fill('Vanilla Shake');
  await getInput(page, 'Price').fill('20');
  await getInput(page, 'Cost').fill('12');
  await getInput(page, 'Points').fill('5');
  await getInput(page, 'Days of supply per unit').fill('10');
  await getButton(page, 'Save product').click();
}

/** Starts on the snackbar of a saved product. */
async function addLot(page, expiresOn) {
  await getButton(page, 'Add stock').click();
  await getInput(page, 'Quantity').fill('6');
  await getButton(page, 'Expiry date').last().click();
  await page.getByRole('dialog').getByRole('textbox').fill(expiresOn);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save lot').click();
}

async function addClient(page) {
  await getButton(page, 'Add contact').click();
  await getInput(page, 'Name').fill('Ana Robles');
  await getButton(page, 'Save contact').click();
}

async function expectSaleInHeader(page) {
  await expect(getButton(page, 'Points, 5, of 2,500')).toBeVisible();
  await expect(getButton(page, 'profit, $8.00, 1 sale')).toBeVisible();
}

test('a new user goes from sign-up to a restock card, and a second phone has the same data', async ({
  openApp,
  readCode,
  t,
}) => {
  const email = generateEmail('rosa');
  const today = toLocalDate(Date.now());

  async function signInOnNewPhone() {
    const phonePage = await openApp();
    const { requestCode, enterCode } = createAccountActions(phonePage, t);
    await requestCode(email);
    await enterCode(await readCode(email));
    return phonePage;
  }

  const page = await signInOnNewPhone();

  await test.step('a new business has nothing due and no points', async () => {
    await createAccountActions(page, t).createBusiness('Rosa’s Wellness');

    await expect(page.getByText('Nothing due today')).toBeVisible();
    await expect(getButton(page, 'Points, 0, of 2,500')).toBeVisible();
  });

  await test.step('a sale changes the points and the profit', async () => {
    await addProduct(page);
    await addLot(page, addDays(today, 365));
    await addClient(page);

    await recordSale(page);

    await expectSaleInHeader(page);
  });

  await test.step('a second sign-in shows the same data', async () => {
    const secondPage = await signInOnNewPhone();

    await expectSaleInHeader(secondPage);
    await secondPage.getByRole('tab', { name: 'Contacts' }).click();
    await expect(getButton(secondPage, 'Ana Robles')).toBeVisible();
    await secondPage.getByRole('tab', { name: 'More' }).click();
    await expect(getButton(secondPage, /^Products/)).toContainText('5 in stock');
  });

  await test.step('the client appears in My Day two days before the product runs out', async () => {
    await page.clock.setSystemTime(`${addDays(today, 8)}T12:00`);
    await page.reload();

    await expect(getButton(page, 'Restock due')).toContainText('Ana Robles');
  });
});
