/** An ascending comparator for numbers, and for strings in code unit order (dates, instants, ids). */
export function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns a Map from each key to its items, both in the order of `items`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Sums integers. Money and points use `sumDecimals`. */
export function sumBy(items, getValue) {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item);
  }
  return sum;
}

/** Returns the item that `compare` would sort last, or undefined when `items` is empty. */
export function findMax(items, compare) {
  let max;
  for (const item of items) {
    if (max === undefined || compare(item, max) > 0) {
      max = item;
    }
  }
  return max;
}

/** Returns the first `count` items in the order of `compare`, without sorting the others. */
export function listFirstSorted(items, compare, count) {
  const firstItems = items.slice(0, count).sort(compare);
  for (const item of items.slice(count)) {
    if (compare(item, firstItems[count - 1]) < 0) {
      firstItems[count - 1] = item;
      firstItems.sort(compare);
    }
  }
  return firstItems;
}
