import { randomUUID } from 'node:crypto';

function buildProduct(name, sku, fields) {
  return { id: randomUUID(), name, sku, ...fields };
}

export const PRODUCTS = {
  shake: buildProduct('Vanilla Shake', 'SH-101', {
    price: '42',
    cost: '25.2',
    points: '23.95',
    daysPerUnit: 15,
  }),
  tea: buildProduct('Herbal Tea', 'TE-204', { price: '28', cost: '16.8', points: '19.95', daysPerUnit: 45 }),
  aloe: buildProduct('Aloe Drink', 'AL-310', { price: '36', cost: '21.6', points: '25', daysPerUnit: 15 }),
  collagen: buildProduct('Collagen', 'CO-415', { price: '54', cost: '32.4', points: '44', daysPerUnit: 30 }),
  omega: buildProduct('Omega 3', 'OM-520', { price: '31', cost: '18.6', points: '26', daysPerUnit: 30 }),
  bars: buildProduct('Protein Bars', 'BA-630', { price: '24', cost: '14.4', points: '14', daysPerUnit: 15 }),
  giftSet: buildProduct('Spa Gift Set', 'GS-700', { price: '65', cost: '39', points: '48', daysPerUnit: 0 }),
  bottle: buildProduct('Mixer Bottle', 'MB-801', { price: '9', cost: '4.5', points: '3', daysPerUnit: 0 }),
  cocoa: buildProduct('Spiced Cocoa', 'SC-905', { price: '30', cost: '18', points: '21', daysPerUnit: 20 }),
};
