import { normalizeSearchText } from '../../utils/searchText';
import { getCellText, isBlankCell } from './cellText';

// "Total" before any other word is not enough, because products have names such as "Total Control".
const SUMMARY_LABEL_PATTERNS = [
  /^(grand |gran |suma )?total(s|es)? ?(:.*|\d*)$/,
  /^total(s|es)? (de|del|for|of|general|inventory|inventario|sales|ventas)\b/,
  /^total(s|es)? (client|contact|customer|distribu|item|member|partner|product|soci)\w*s\b/,
  /^sub[ -]?total/,
  /^(page|pagina) \d+\b/,
  /^(generated|printed|generado|impreso)\b.*\d/,
];

/** Whether `row` holds totals, or is a report's page number or print date. */
export function isSummaryRow(row) {
  const label = normalizeSearchText(getCellText(row.cells.find((cell) => !isBlankCell(cell))));
  return SUMMARY_LABEL_PATTERNS.some((pattern) => pattern.test(label));
}
