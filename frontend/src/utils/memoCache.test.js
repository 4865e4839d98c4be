import { createMemoCache } from './memoCache';

const key = {};

test('reuses the value while the dependencies are identical', () => {
  const memoize = createMemoCache();
  memoize(key, [1, 'a'], () => 'first');

  expect(memoize(key, [1, 'a'], () => 'second')).toBe('first');
});

test.each([[[1, 'b']], [[1]], [[1, 'a', 2]]])(
  'recomputes when the dependencies become %j',
  (dependencies) => {
    const memoize = createMemoCache();
    memoize(key, [1, 'a'], () => 'first');

    expect(memoize(key, dependencies, () => 'second')).toBe('second');
  },
);

test('keeps a separate value for each key', () => {
  const memoize = createMemoCache();
  memoize(key, [], () => 'first');

  expect(memoize({}, [], () => 'second')).toBe('second');
  expect(memoize(key, [], () => 'third')).toBe('first');
});
