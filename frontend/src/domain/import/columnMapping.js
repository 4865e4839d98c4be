/** A `mapping` gives each field of a kind its column indexes, such as `{name: [0, 2], phone: []}`. */
import { getCellText } from './cellText';
import { HEADER_PATTERNS } from './headerPatterns';
import { normalizeHeader } from './headerText';
import { FIELDS_BY_KIND } from './importFields';

/** Returns the indexes of the headers that match, best pattern first. */
function findColumns(headers, patterns) {
  const indexes = [...headers.keys()];
  return [...new Set(patterns.flatMap((pattern) => indexes.filter((index) => pattern.test(headers[index]))))];
}

function findNameColumns(headers) {
  const findFirst = (...patternLists) => findColumns(headers, patternLists.flat()).slice(0, 1);
  const { fullName, personRole, bareName, givenName, middleName, familyName, secondFamilyName } =
    HEADER_PATTERNS;
  const hasHeader = (patterns) => findFirst(patterns).length > 0;

  // "Name" is the full name beside "Given Name", and the given name beside only "Last Name".
  const hasFullName = hasHeader(fullName) || (hasHeader(bareName) && hasHeader(givenName));
  if (hasFullName) {
    return findFirst(fullName, bareName);
  }
  return [
    ...findFirst(givenName, bareName, personRole),
    ...findFirst(middleName),
    ...findFirst(familyName),
    ...findFirst(secondFamilyName),
  ];
}

function findPersonColumns({ fallbackHeaders = [] }, headers) {
  const fallbackIndexes = findColumns(headers, fallbackHeaders);
  const preferredIndexes = findNameColumns(
    headers.map((header, index) => (fallbackIndexes.includes(index) ? '' : header)),
  );
  return preferredIndexes.length > 0 ? preferredIndexes : findNameColumns(headers);
}

function findFieldColumns(field, headers) {
  switch (field.type) {
    case 'personName':
      return findPersonColumns(field, headers);
    case 'phone':
    case 'longText':
      return findColumns(headers, field.headers);
    default:
      return findColumns(headers, field.headers).slice(0, 1);
  }
}

/** Returns the mapping that `headers` suggest. No column is given to two fields. */
export function matchColumns(kind, headers) {
  const unusedHeaders = headers.map(normalizeHeader);
  const mapping = {};
  for (const field of FIELDS_BY_KIND[kind]) {
    mapping[field.name] = findFieldColumns(field, unusedHeaders);
    for (const columnIndex of mapping[field.name]) {
      unusedHeaders[columnIndex] = '';
    }
  }
  return mapping;
}

/** Returns the flavor or size columns that tell apart rows with one product name. */
function findVariantColumns(headers, rows, nameIndexes) {
  const namedRows = rows.filter(({ cells }) => nameIndexes.some((index) => getCellText(cells[index])));
  const countDistinctValues = (indexes) =>
    new Set(namedRows.map(({ cells }) => indexes.map((index) => getCellText(cells[index])).join('\n'))).size;
  return findColumns(headers.map(normalizeHeader), HEADER_PATTERNS.productVariant).filter(
    (index) => countDistinctValues([...nameIndexes, index]) > countDistinctValues(nameIndexes),
  );
}

/** Returns the mapping that `headers` and the `rows` below them suggest. */
export function suggestMapping(kind, headers, rows) {
  const mapping = matchColumns(kind, headers);
  if (kind !== 'products') {
    return mapping;
  }
  return { ...mapping, name: [...mapping.name, ...findVariantColumns(headers, rows, mapping.name)] };
}

export function listMappedFields(kind, mapping) {
  return FIELDS_BY_KIND[kind].filter((field) => mapping[field.name].length > 0);
}

export function listMissingFields(kind, mapping) {
  return FIELDS_BY_KIND[kind].filter((field) => field.isRequired && mapping[field.name].length === 0);
}

/** Gives `columnIndexes` to the field named `fieldName`, and takes them from any other field. */
export function assignColumns(mapping, fieldName, columnIndexes) {
  const otherEntries = Object.entries(mapping).map(([name, indexes]) => [
    name,
    indexes.filter((index) => !columnIndexes.includes(index)),
  ]);
  return { ...Object.fromEntries(otherEntries), [fieldName]: columnIndexes };
}
