function hasIdenticalItems(left, right) {
  for (let index = 0; index < left.length; index += 1) {
    if (left[index] !== right[index]) {
      return false;
    }
  }
  return left.length === right.length;
}

/**
 * Creates a cache that works like React's `useMemo`, with one entry for each `key` object. An entry is
 * garbage-collected with its key. reselect's `weakMapMemoize` allocates a WeakMap for every argument of every
 * entry, which is too costly when each of thousands of records has several dependencies.
 *
 * @returns {<T>(key: object, dependencies: unknown[], compute: () => T) => T}
 */
export function createMemoCache() {
  const entries = new WeakMap();

  return function memoize(key, dependencies, compute) {
    const entry = entries.get(key);
    if (entry && hasIdenticalItems(entry.dependencies, dependencies)) {
      return entry.value;
    }
    const value = compute();
    entries.set(key, { dependencies, value });
    return value;
  };
}
