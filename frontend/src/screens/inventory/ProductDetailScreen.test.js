import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale, buildStockLot } from '../../../test/factories';
import { expectStockCount, openProductDetail, toggleNoExpiry } from '../../../test/flows/inventory';
import { recordSale } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, enterText, pressButton, pressElement } from '../../../test/screenActions';
import { buildCreate } from '../../domain/edits';

const ana = buildContact();
const shake = buildProduct();

const buildLot = (overrides) => buildStockLot({ productId: shake.id, expiresOn: '2027-12-01', ...overrides });
const buildShakeSale = (qty) => buildProductSale(shake, { contactId: ana.id, qty });
const queryRow = (name) => screen.queryByRole('button', { name });

const renderBusiness = (records) => renderApp({ records: { contact: [ana], product: [shake], ...records } });

async function renderDetail(records) {
  const phone = await renderBusiness(records);
  await openProductDetail('Vanilla Shake');
  return phone;
}

test('shows the stock, the units sold and the next expiry', async () => {
  await renderDetail({ stockLot: [buildLot({ expiresOn: '2027-03-16' })], sale: [buildShakeSale(3)] });

  expectStockCount(7);
  expect(screen.getByLabelText('Sold, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next expiry, 6 days')).toBeOnTheScreen();
});

test('shows the last editor', async () => {
  await renderDetail();

  expect(screen.getByText(/^Edited by rosa@example.com/)).toBeOnTheScreen();
});

test('removes an archived product from the list', async () => {
  await renderDetail();

  await pressButton('More actions');
  await pressButton('Archive');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Archived' })).toBeOnTheScreen();
  expect(queryRow('Vanilla Shake')).not.toBeOnTheScreen();
});

describe('stock', () => {
  const decemberLot = buildLot({ quantity: 5 });
  const augustLot = buildLot({ quantity: 2, receivedOn: '2027-02-01', expiresOn: '2027-08-01' });

  test.each([
    ['2027-06-15', 2],
    ['2027-06-16', 0],
  ])('counts a lot through its expiry day: on %s it is %i', async (date, expected) => {
    const phone = await renderDetail({
      stockLot: [
        buildLot({ quantity: 2, expiresOn: '2027-06-15' }),
        buildLot({ quantity: 4, expiresOn: '2027-06-14' }),
      ],
    });

    await phone.resumeAt(`${date}T09:00:00Z`);

    expectStockCount(expected);
  });

  test('deducts a sale from the lot that expires first', async () => {
    await renderBusiness({ stockLot: [decemberLot, augustLot] });

    await recordSale({ qty: 3 });
    await openProductDetail('Vanilla Shake');

    expect(queryRow('Expires Dec 1')).toHaveTextContent(/4left/);
  });

  test('returns a deleted sale’s units to the lots that it used', async () => {
    await renderDetail({ stockLot: [decemberLot, augustLot], sale: [buildShakeSale(3)] });

    await pressButton('Ana Robles');
    await pressButton('Delete sale');
    await pressButton('Delete');

    expect(queryRow('Expires Dec 1')).toHaveTextContent(/5left/);
    expect(queryRow('Expires Aug 1')).toHaveTextContent(/2left/);
  });

  test('deducts an offline sale and another phone’s sale', async () => {
    const phone = await renderBusiness({ stockLot: [buildLot({ quantity: 10 })] });
    await phone.setConnected(false);
    await recordSale({ qty: 3 });
    await phone.saveRemoteEdits([buildCreate('sale', buildShakeSale(4))]);
    await openProductDetail('Vanilla Shake');

    await phone.setConnected(true);

    expectStockCount(3);
  });
});

describe('lots', () => {
  test('hides an empty lot', async () => {
    await renderDetail({ stockLot: [buildLot({ quantity: 2 })], sale: [buildShakeSale(2)] });

    expect(queryRow('Expires Dec 1')).not.toBeOnTheScreen();
  });

  test('shows empty lots on request', async () => {
    await renderDetail({ stockLot: [buildLot({ quantity: 2 })], sale: [buildShakeSale(2)] });

    await pressButton('Show 1 empty lot');

    expect(queryRow('Expires Dec 1')).toHaveTextContent(/0left/);
  });

  test('adds a lot that does not expire', async () => {
    const phone = await renderDetail();

    await pressButton('Add stock');
    await enterText('Quantity', '12');
    await toggleNoExpiry();
    await pressButton('Save lot');

    expect(phone.listServerRecords('stockLot')).toMatchObject([{ quantity: 12, expiresOn: null }]);
  });

  test('refuses a new lot whose expiry date has passed', async () => {
    const phone = await renderDetail();
    await pressButton('Add stock');
    await enterDateTime('Expiry date', '2027-03-10');
    await phone.resumeAt('2027-03-11T09:00:00Z');

    await pressButton('Save lot');

    expect(screen.getByText('Choose today or a later day.')).toBeOnTheScreen();
    expect(phone.listServerRecords('stockLot')).toEqual([]);
  });

  test('keeps the deductions of a lot whose quantity is edited', async () => {
    await renderDetail({ stockLot: [buildLot({ quantity: 10 })], sale: [buildShakeSale(3)] });

    await pressButton('Expires Dec 1');
    await pressButton('Edit lot');
    await enterText('Quantity', '12');
    await pressButton('Save lot');

    expectStockCount(9);
  });

  test('deletes one of two identical lots', async () => {
    await renderDetail({ stockLot: [buildLot({ quantity: 3 }), buildLot({ quantity: 3 })] });

    await pressElement(screen.getAllByRole('button', { name: 'Expires Dec 1' })[0]);
    await pressButton('Delete lot');
    await pressButton('Delete');

    expectStockCount(3);
  });

  test('does not delete a lot with deductions', async () => {
    await renderDetail({ stockLot: [buildLot()], sale: [buildShakeSale(1)] });

    await pressButton('Expires Dec 1');

    expect(queryRow('Delete lot')).toBeDisabled();
  });
});

describe('an oversold product', () => {
  const NOTICE = 'You sold 2 units more than you had on record.';

  test('leads to a count, which removes the notice', async () => {
    await renderDetail({ stockLot: [buildLot({ quantity: 1 })], sale: [buildShakeSale(3)] });

    await pressButton(NOTICE);
    await enterText('Units counted', '4');
    await pressButton('Save count');

    expectStockCount(4);
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  test('leads to adding stock when it has no lot', async () => {
    await renderDetail({ sale: [buildShakeSale(2)] });

    await pressButton(NOTICE);

    expect(screen.getByText('2 units you already sold will come out of this lot.')).toBeOnTheScreen();
  });

  test('takes the missing units from a new lot', async () => {
    await renderDetail({ sale: [buildShakeSale(2)] });
    await pressButton(NOTICE);

    await enterText('Quantity', '10');
    await toggleNoExpiry();
    await pressButton('Save lot');

    expectStockCount(8);
  });
});
