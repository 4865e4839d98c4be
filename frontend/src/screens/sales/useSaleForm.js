import { getRecord } from '../../domain/records';
import { buildSaleValues } from '../../domain/saleDraft';
import { buildSaleEdits } from '../../domain/saleEdits';
import { buildSaleSchema } from '../../domain/validation/saleSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useSaleFeedback } from '../shared/useSaleFeedback';

/** Returns the result of useRecordForm, with `unmatchedLineCount`: the draft lines that name no product. */
export function useSaleForm({ id, draft = {} } = {}, confirmSubmission) {
  const { localeTag } = useFormatters();
  const { generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const getSaleFeedback = useSaleFeedback();
  const draftLines = draft.lines ?? [];
  const lines = draftLines.filter((line) => getRecord(records, 'product', line.productId));

  const form = useRecordForm({
    entity: 'sale',
    schema: buildSaleSchema(records, { localeTag, today, savedSale: getRecord(records, 'sale', id) }),
    getDefaultValues: (sale = { ...draft, lines }) =>
      buildSaleValues(records, sale, { localeTag, today, generateId }),
    buildEdits: (submission) => buildSaleEdits(records, submission, today),
    getFeedback: getSaleFeedback,
    confirmSubmission,
  });
  return { ...form, unmatchedLineCount: draftLines.length - lines.length };
}
