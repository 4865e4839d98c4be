import { normalizeSearchText } from '../../utils/searchText';

const FAMILY_NAME_FIRST_PATTERN = /^([^,]+), ?([^,]+)$/;

/** Equal for the spellings of one person's name: 'DORSEY, Will' and 'Will Dorsey' give 'will dorsey'. */
export function buildNameKey(name) {
  return normalizeSearchText(name).replace(FAMILY_NAME_FIRST_PATTERN, '$2 $1');
}

/** 'ana robles gil' gives 'ana', 'ana robles' and 'ana robles gil'. */
export function listNamePrefixes(nameKey) {
  const words = nameKey.split(' ');
  return words.map((word, index) => words.slice(0, index + 1).join(' '));
}
