import { getRecord } from '../../domain/records';
import { getProductStock } from '../../domain/stock';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/** Returns today's ProductStock, or undefined when `productId` refers to no product. */
export function useProductStock(productId) {
  const records = useRecords();
  const today = useToday();
  const product = getRecord(records, 'product', productId);
  return product && getProductStock(records, product, today);
}
