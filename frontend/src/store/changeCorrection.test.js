import { buildCreate, buildUpdate } from '../domain/edits';
import { correctPayload } from './changeCorrection';

const lot = { id: 'lot-1', quantity: 5, receivedOn: '2027-06-01', expiresOn: '2027-05-01' };
const rejectedCreate = {
  change: buildCreate('stockLot', lot),
  error: { code: 'invalid_field', field: 'expiresOn' },
};
const buildLotUpdate = (fields) => buildUpdate('stockLot', lot.id, fields);

test('takes only the rejected field from a later change', () => {
  const payload = correctPayload(rejectedCreate, [buildLotUpdate({ expiresOn: '2028-05-01', quantity: 9 })]);

  expect(payload).toEqual({ ...lot, expiresOn: '2028-05-01' });
});

test('takes the field that the rejected one is validated against', () => {
  const payload = correctPayload(rejectedCreate, [buildLotUpdate({ receivedOn: '2027-01-01' })]);

  expect(payload).toEqual({ ...lot, receivedOn: '2027-01-01' });
});

test('leaves a create unchanged when later changes set other fields', () => {
  expect(correctPayload(rejectedCreate, [buildLotUpdate({ quantity: 9 })])).toBe(lot);
});

test('leaves an update unchanged while it waits for its record', () => {
  const change = buildLotUpdate({ quantity: 7 });

  const payload = correctPayload({ change, error: { code: 'not_found' } }, [buildLotUpdate({ quantity: 9 })]);

  expect(payload).toBe(change.payload);
});
