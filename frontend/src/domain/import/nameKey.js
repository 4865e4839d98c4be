import { normalizeSearchText } from '../../utils/searchText';

const FAMILY_NAME_FIRST_PATTERN = /^([^,]+), ?([^,]+)$/;

/** Equal for the spellings of one person's name: 'DORSEY, Will' and 'Will Dorsey' give 'will dorsey'. */
export function buildNameKey(name) {
  return normalizeSearchText(name).replace(FAMILY_NAME_FIRST_PATTERN, '$2 $1');
}
