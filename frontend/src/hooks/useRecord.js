import { getRecord } from '../domain/records';
import { useRecords } from './useRecords';

/** Returns one record, or undefined when `id` is absent or the record was deleted. */
export function useRecord(entity, id) {
  return useRecords((records) => getRecord(records, entity, id));
}
