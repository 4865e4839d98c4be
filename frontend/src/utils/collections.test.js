import { compareValues, findMax, groupBy, listFirstSorted } from './collections';

test('groups items in their original order', () => {
  const groups = groupBy(['tea', 'aloe', 'tonic'], (word) => word[0]);

  expect([...groups]).toEqual([
    ['t', ['tea', 'tonic']],
    ['a', ['aloe']],
  ]);
});

test('finds the item that sorts last', () => {
  expect(findMax([2, 7, 3], compareValues)).toBe(7);
});

test.each([
  [
    [5, 9, 7, 1, 8, 6, 2],
    [1, 2, 5],
  ],
  [
    [2, 1],
    [1, 2],
  ],
  [[], []],
])('the first three of %j are %j', (items, expected) => {
  expect(listFirstSorted(items, compareValues, 3)).toEqual(expected);
});
