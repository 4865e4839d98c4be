/** Matches repeated values by occurrence: a key that `keys` holds twice can be taken twice. */
export function createOccurrenceCounter(keys) {
  const countsByKey = new Map();
  for (const key of keys) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }

  return {
    /** Returns false when no occurrence of `key` is left. */
    takeOccurrence(key) {
      const count = countsByKey.get(key) ?? 0;
      if (count === 0) {
        return false;
      }
      countsByKey.set(key, count - 1);
      return true;
    },
  };
}
