import { toCompactNumber } from './compactNumber';

test.each([
  ['0', 0, 'none'],
  ['23.95', 23.95, 'none'],
  ['1840.6', 1841, 'none'],
  ['99999.5', 100, 'thousand'],
  ['999999', 1, 'million'],
  ['184200000', 184, 'million'],
  ['2500000000', 2.5, 'billion'],
  ['999999999999', 1, 'trillion'],
])('shortens %s to %d with the unit %s', (decimal, value, unit) => {
  expect(toCompactNumber(decimal)).toEqual({ value, unit });
});
