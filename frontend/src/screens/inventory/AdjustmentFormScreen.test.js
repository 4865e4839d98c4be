import { screen } from '@testing-library/react-native';

import { buildProduct, buildStockAdjustment, buildStockLot } from '../../../test/factories';
import { expectStockCount, openProductDetail } from '../../../test/flows/inventory';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, selectChip } from '../../../test/screenActions';
import { buildDelete } from '../../domain/edits';

const shake = buildProduct();
const lot = buildStockLot({ productId: shake.id, quantity: 10, expiresOn: '2027-08-01' });

async function renderDetail(records) {
  const phone = await renderApp({ records: { product: [shake], stockLot: [lot], ...records } });
  await openProductDetail('Vanilla Shake');
  return phone;
}

test('lists a count in the history with its difference', async () => {
  await renderDetail();

  await pressButton('Count');
  await enterText('Units counted', '7');
  await pressButton('Save count');

  expect(screen.getByRole('button', { name: 'Counted 7' })).toHaveTextContent(/−3$/);
});

test('counts the lot that is chosen in the form', async () => {
  const laterLot = buildStockLot({ productId: shake.id, quantity: 5, expiresOn: '2027-12-01' });
  await renderDetail({ stockLot: [lot, laterLot] });
  await pressButton('Count');

  await pressButton('Lot, Expires Aug 1');
  await pressButton('Expires Dec 1');
  await enterText('Units counted', '0');
  await pressButton('Save count');

  expectStockCount(10);
});

test('removes damaged units', async () => {
  const phone = await renderDetail();

  await pressButton('Gift or damage');
  await selectChip('Damaged');
  await enterText('Quantity', '2');
  await pressButton('Save');

  expectStockCount(8);
  expect(phone.listServerRecords('stockAdjustment')).toMatchObject([
    { lotId: lot.id, reason: 'damaged', qty: 2, date: '2027-03-10' },
  ]);
});

test('shows the remaining units of the lot for a new removal', async () => {
  await renderDetail();

  await pressButton('Gift or damage');

  expect(screen.getByText('This lot has 10 units left.')).toBeOnTheScreen();
});

test('refuses to remove more than the lot has', async () => {
  await renderDetail();

  await pressButton('Gift or damage');
  await enterText('Quantity', '11');
  await pressButton('Save');

  expect(screen.getByText('Only 10 in this lot.')).toBeOnTheScreen();
});

test('writes off every unit of an expired lot', async () => {
  await renderDetail({ stockLot: [{ ...lot, expiresOn: '2027-03-09' }] });

  await pressButton('Write off');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Expired' })).toHaveTextContent(/−10$/);
  expect(screen.queryByText('Write off')).not.toBeOnTheScreen();
});

test('says so when another phone deletes the lot', async () => {
  const phone = await renderDetail();
  await pressButton('Count');

  await phone.saveRemoteEdits([buildDelete('stockLot', lot.id)]);

  expect(screen.getByText('This was deleted')).toBeOnTheScreen();
});

describe('a mistaken gift', () => {
  const stockAdjustment = [buildStockAdjustment({ lotId: lot.id, reason: 'gift', qty: 10 })];

  test('opens without the remaining units, which exclude its own', async () => {
    await renderDetail({ stockAdjustment });

    await pressButton('Gift');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
    expect(screen.queryByText(/^This lot has/)).not.toBeOnTheScreen();
  });

  test('is corrected from the history', async () => {
    await renderDetail({ stockAdjustment });

    await pressButton('Gift');
    await enterText('Quantity', '1');
    await pressButton('Save');

    expectStockCount(9);
  });

  test('is deleted from the history', async () => {
    await renderDetail({ stockAdjustment });

    await pressButton('Gift');
    await pressButton('Delete entry');
    await pressButton('Delete');

    expectStockCount(10);
  });
});
