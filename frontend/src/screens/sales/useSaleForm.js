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

/**
 * Returns the result of useRecordForm, with `unmatchedLineCount`: the lines left out because this phone has no
 * such product. A saved sale has them after the failed creation of its product was discarded.
 */
export function useSaleForm({ id, draft = {} } = {}, confirmSubmission) {
  const { localeTag } = useFormatters();
  const { generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const getSaleFeedback = useSaleFeedback();

  function getDefaultValues({ lines = [], ...sale } = draft) {
    const matchedLines = lines.filter((line) => getRecord(records, 'product', line.productId));
    return buildSaleValues(records, { ...sale, lines: matchedLines }, { localeTag, today, generateId });
  }

  const form = useRecordForm({
    entity: 'sale',
    schema: buildSaleSchema(records, { localeTag, today, savedSale: getRecord(records, 'sale', id) }),
    getDefaultValues,
    buildEdits: (submission) => buildSaleEdits(records, submission, today),
    getFeedback: getSaleFeedback,
    confirmSubmission,
  });
  const { lines: initialLines = [] } = form.original ?? draft;
  return { ...form, unmatchedLineCount: initialLines.length - form.formState.defaultValues.lines.length };
}
