import { normalizeDecimal } from '../utils/decimal';
import { buildSaveEdits } from './edits';
import { getRecord } from './records';
import { buildEndSnoozeEdits } from './snooze';

/** The schema yields '18.5' for a stored '18.50', which must not count as a change. */
function normalizeAmounts(sale) {
  return {
    ...sale,
    lines: sale.lines.map((line) => ({ ...line, unitPrice: normalizeDecimal(line.unitPrice) })),
    unpaidAmount: normalizeDecimal(sale.unpaidAmount),
  };
}

/** `fields` is the output of buildSaleSchema. Saving a sale ends its contact's snooze. */
export function buildSaleEdits(records, { id, original, fields }, today) {
  const contact = getRecord(records, 'contact', fields.contactId);
  return [
    ...buildSaveEdits('sale', { id, original: original && normalizeAmounts(original), fields }),
    ...buildEndSnoozeEdits(contact, today),
  ];
}
