/** A `mapping` gives each field of a kind its column indexes, such as `{name: [0, 2], phone: []}`. */
import { HEADER_PATTERNS, normalizeHeader } from './headerPatterns';
import { acceptsSeveralColumns, FIELDS_BY_KIND } from './importFields';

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

function findFieldColumns(field, headers) {
  if (field.type === 'personName') {
    return findNameColumns(headers);
  }
  const columnIndexes = findColumns(headers, field.headers);
  return acceptsSeveralColumns(field) ? columnIndexes : columnIndexes.slice(0, 1);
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
