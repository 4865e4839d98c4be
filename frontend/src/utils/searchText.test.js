import { createSearchMatcher, normalizeSearchText } from './searchText';

test('removes case, accents and extra whitespace', () => {
  expect(normalizeSearchText('  Inés \n PEÑA ')).toBe('ines pena');
});

test.each([
  ['PEÑA inés', true],
  ['   ', true],
  ['ines roe', false],
  ['.*', false],
])('the query "%s" matching "ines pena" is %s', (query, expected) => {
  expect(createSearchMatcher(query)('ines pena')).toBe(expected);
});
