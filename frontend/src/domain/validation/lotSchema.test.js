import { buildFirstLotSchema, buildLotSchema } from './lotSchema';

const OPTIONS = { localeTag: 'en-US', today: '2027-03-10' };
const VALUES = { productId: 'shake', quantity: '5', expiresOn: '2027-03-10', receivedOn: '2027-03-01' };

const parseLot = (values, { isNew }) =>
  buildLotSchema({ ...OPTIONS, isNew }).safeParse({ ...VALUES, ...values });

test.each([
  [{ quantity: '0' }, 'tooSmall:1'],
  [{ quantity: '1.5' }, 'wholeNumberRequired'],
  [{ expiresOn: '' }, 'inventory:validation.expiryRequired'],
  [{ expiresOn: '2027-03-09' }, 'pastDate'],
  [{ receivedOn: '2027-03-11' }, 'futureDate'],
])('refuses a new lot with %j', (values, expected) => {
  expect(parseLot(values, { isNew: true }).error.issues[0].message).toBe(expected);
});

test.each(['2027-03-10', null])('accepts a new lot with expiresOn %s', (expiresOn) => {
  expect(parseLot({ expiresOn }, { isNew: true }).data).toMatchObject({ quantity: 5, expiresOn });
});

test('accepts a past expiry date for a saved lot', () => {
  expect(parseLot({ expiresOn: '2027-03-09' }, { isNew: false }).success).toBe(true);
});

test('refuses an expiry date before the day of receipt', () => {
  expect(parseLot({ expiresOn: '2027-02-28' }, { isNew: false }).error.issues).toMatchObject([
    { path: ['expiresOn'], message: 'inventory:validation.expiryBeforeReceipt' },
  ]);
});

test.each(['', '0'])('yields no first lot for the quantity "%s"', (quantity) => {
  expect(buildFirstLotSchema(OPTIONS).parse({ quantity, expiresOn: '' })).toBeNull();
});
