import { screen } from '@testing-library/react-native';

import { buildSaleAction } from '../chatFactories';
import { buildContact, buildProduct, buildStockLot } from '../factories';
import { askAssistant } from '../flows/assistant';
import { renderApp } from '../renderApp';
import { pressButton } from '../screenActions';

const ana = buildContact({ name: 'Ana Robles' });
const shake = buildProduct({ name: 'Vanilla Shake' });

async function proposeSale() {
  const phone = await renderApp({
    records: { contact: [ana], product: [shake], stockLot: [buildStockLot({ productId: shake.id })] },
  });
  await askAssistant(phone, {
    text: 'sold two shakes to Ana today',
    proposedAction: buildSaleAction(ana, shake, { qty: 2 }),
  });
  return phone;
}

test('check 7: "sold two shakes to Ana today" shows a Sale card and saves no sale yet', async () => {
  const phone = await proposeSale();

  expect(screen.getByText('Ana Robles')).toBeOnTheScreen();
  expect(screen.getByText('2 × Vanilla Shake')).toBeOnTheScreen();
  expect(phone.listServerRecords('sale')).toEqual([]);
});

test('check 7: Confirm creates the sale with source "assistant"', async () => {
  const phone = await proposeSale();

  await pressButton('Confirm');

  expect(phone.listServerRecords('sale')).toMatchObject([
    { source: 'assistant', contactId: ana.id, date: '2027-03-10', lines: [{ productId: shake.id, qty: 2 }] },
  ]);
});

test('check 7: Discard creates nothing', async () => {
  const phone = await proposeSale();

  await pressButton('Discard');

  expect(screen.getByText('Discarded')).toBeOnTheScreen();
  expect(phone.listServerRecords('sale')).toEqual([]);
});
