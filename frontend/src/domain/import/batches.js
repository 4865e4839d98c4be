/** Splits `items` into consecutive arrays of at most `batchSize`. */
export function splitIntoBatches(items, batchSize) {
  const batches = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}
