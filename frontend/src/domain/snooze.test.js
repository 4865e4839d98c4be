import { buildContact } from '../../test/factories';
import { buildEndSnoozeEdits, buildSnoozeEdits } from './snooze';

const TODAY = '2027-08-31';

const buildAna = (snoozedUntil) => buildContact({ id: 'ana', snoozedUntil });
const buildExpectedEdits = (snoozedUntil) => [
  { entity: 'contact', op: 'update', payload: { id: 'ana', snoozedUntil } },
];

test.each([
  ['oneDay', '2027-09-01'],
  ['oneWeek', '2027-09-07'],
  ['oneMonth', '2027-09-30'],
  ['sixMonths', '2028-02-29'],
])('a %s snooze on August 31 lasts until %s', (duration, expectedDate) => {
  expect(buildSnoozeEdits(buildAna(), duration, TODAY).edits).toEqual(buildExpectedEdits(expectedDate));
});

test('undo clears a first snooze', () => {
  expect(buildSnoozeEdits(buildAna(), 'oneDay', TODAY).undoEdits).toEqual(buildExpectedEdits(null));
});

test('undo restores the previous snooze', () => {
  const { undoEdits } = buildSnoozeEdits(buildAna('2027-09-01'), 'oneMonth', TODAY);

  expect(undoEdits).toEqual(buildExpectedEdits('2027-09-01'));
});

test('ends an active snooze', () => {
  expect(buildEndSnoozeEdits(buildAna('2027-09-01'), TODAY)).toEqual(buildExpectedEdits(null));
});

test.each([
  ['a snooze that ends today', buildAna(TODAY)],
  ['a contact that was never snoozed', buildAna()],
  ['no contact', undefined],
])('has nothing to end for %s', (_description, contact) => {
  expect(buildEndSnoozeEdits(contact, TODAY)).toEqual([]);
});
