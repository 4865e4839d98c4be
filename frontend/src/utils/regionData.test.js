import {
  findRegionCurrency,
  listCountries,
  listCurrencies,
  resolveCountryCode,
  searchRegionOptions,
} from './regionData';

const searchNames = (options, query) => searchRegionOptions(options, query).map((option) => option.name);

test.each([
  ['en', 'mxn', ['Mexican Peso']],
  ['es', 'dolar estadounidense', ['Dólar estadounidense']],
])('finds a currency in %s by "%s"', (language, query, expected) => {
  expect(searchNames(listCurrencies(language), query)).toEqual(expected);
});

test.each([
  ['en', '+34', ['Spain']],
  ['es', 'peru', ['Perú']],
])('finds a country in %s by "%s"', (language, query, expected) => {
  expect(searchNames(listCountries(language), query)).toEqual(expected);
});

test.each([
  ['CL', 'CLP'],
  ['ES', 'EUR'],
  ['EC', 'USD'],
  ['419', null],
  [null, null],
])('finds for the region %s the currency %s', (regionCode, expected) => {
  expect(findRegionCurrency(regionCode)).toBe(expected);
});

test.each([
  ['MX', 'MX'],
  ['419', null],
  [null, null],
])('resolves the region code %s to %s', (code, expected) => {
  expect(resolveCountryCode(code)).toBe(expected);
});
