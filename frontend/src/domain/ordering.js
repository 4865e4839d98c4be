import { weakMapMemoize } from 'reselect';

import { compareValues } from '../utils/collections';
import { normalizeSearchText } from '../utils/searchText';

/** Orders dated records by (`date`, `createdAt`, `id`), which gives every device the same order. */
export function compareChronologically(left, right) {
  return (
    compareValues(left.date, right.date) ||
    compareValues(left.createdAt, right.createdAt) ||
    compareValues(left.id, right.id)
  );
}

/** Two offline devices can each create a record for one subject. The greatest by this order wins. */
export function compareByLastEdit(left, right) {
  return compareValues(left.editedAt, right.editedAt) || compareValues(left.id, right.id);
}

export function sortNewestFirst(datedRecords) {
  return [...datedRecords].sort((left, right) => compareChronologically(right, left));
}

export const getNormalizedName = weakMapMemoize((record) => normalizeSearchText(record.name));

/** Returns a copy of `namedRecords` in alphabetical order, ignoring case and accents. */
export function sortByName(namedRecords) {
  return namedRecords
    .map((record) => ({ record, name: getNormalizedName(record) }))
    .sort(
      (left, right) => compareValues(left.name, right.name) || compareValues(left.record.id, right.record.id),
    )
    .map(({ record }) => record);
}
