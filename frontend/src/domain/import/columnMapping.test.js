import { assignColumns, matchColumns } from './columnMapping';

test.each([
  [
    ['Last Name', 'First Name'],
    [1, 0],
  ],
  [['Name', 'Given Name', 'Family Name'], [0]],
  [
    ['Nombre', 'Apellido paterno', 'Apellido materno'],
    [0, 1, 2],
  ],
  [['Apellidos', 'NOMBRE COMPLETO '], [1]],
  [['Sponsor Name', 'customer_name'], [1]],
  [['Phonetic First Name', 'Nickname'], []],
])('assembles the name of %j from columns %j', (headers, expected) => {
  expect(matchColumns('contacts', headers).name).toEqual(expected);
});

test('prefers a mobile number, and ignores faxes and labels', () => {
  const headers = ['Business Fax', 'Business Phone', 'Phone 1 - Label', 'Home Phone', 'Teléfono móvil'];

  expect(matchColumns('contacts', headers).phone).toEqual([4, 3, 1]);
});

test('tells the selling price from the distributor’s price', () => {
  const mapping = matchColumns('products', ['Precio de distribuidor', 'Precio al público (MXN)']);

  expect(mapping).toMatchObject({ cost: [0], price: [1] });
});

test('takes personal points, not group points', () => {
  expect(matchColumns('partners', ['Group volume', 'GPV', 'PPV']).points).toEqual([2]);
});

test('does not take a line’s total points for points per unit', () => {
  expect(matchColumns('sales', ['Total points', 'Total cost'])).toMatchObject({ points: [], unitCost: [] });
});

test('takes an assigned column from the field that had it', () => {
  expect(assignColumns({ price: [1], cost: [2] }, 'price', [2])).toEqual({ price: [2], cost: [] });
});
