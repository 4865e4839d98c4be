/**
 * Currency and country names from Unicode CLDR, because Hermes has no Intl.DisplayNames. An option is
 * `{id, name, detail}`. The data loads on first use, which keeps it out of the app's start-up.
 */
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { weakMapMemoize } from 'reselect';

import { compareValues } from './collections';
import { createSearchMatcher, normalizeSearchText } from './searchText';
import { capitalizeText } from './text';

const CURRENCY_NAME_LOADERS = {
  en: () => require('cldr-numbers-full/main/en/currencies.json'),
  es: () => require('cldr-numbers-full/main/es/currencies.json'),
};
const COUNTRY_NAME_LOADERS = {
  en: () => require('cldr-localenames-full/main/en/territories.json'),
  es: () => require('cldr-localenames-full/main/es/territories.json'),
};

const loadCurrencyHistoryByRegion = () =>
  require('cldr-core/supplemental/currencyData.json').supplemental.currencyData.region;

/** Returns the codes in a CLDR currency history that are still legal tender, the primary one first. */
function listTenderCodes(currencyHistory) {
  return currencyHistory
    .flatMap(Object.entries)
    .filter(([, usage]) => !usage._to && usage._tender !== 'false')
    .map(([code]) => code);
}

function buildOption(id, name, detail) {
  return { id, name: capitalizeText(name), detail, searchText: normalizeSearchText(`${name} ${detail}`) };
}

const compareOptions = (left, right) => compareValues(left.searchText, right.searchText);

export const listCurrencies = weakMapMemoize((language) => {
  const { currencies } = CURRENCY_NAME_LOADERS[language]().main[language].numbers;
  const codes = new Set(Object.values(loadCurrencyHistoryByRegion()).flatMap(listTenderCodes));
  return [...codes].map((code) => buildOption(code, currencies[code].displayName, code)).sort(compareOptions);
});

/** Lists the countries that have a numbering plan, because a business's country completes phone numbers. */
export const listCountries = weakMapMemoize((language) => {
  const { territories } = COUNTRY_NAME_LOADERS[language]().main[language].localeDisplayNames;
  return getCountries()
    .map((code) => buildOption(code, territories[code], `+${getCountryCallingCode(code)}`))
    .sort(compareOptions);
});

export function searchRegionOptions(options, query) {
  const matchesQuery = createSearchMatcher(query);
  return options.filter((option) => matchesQuery(option.searchText));
}

/** Returns the code of the currency of `regionCode`, or null when it has none. */
export function findRegionCurrency(regionCode) {
  return listTenderCodes(loadCurrencyHistoryByRegion()[regionCode] ?? [])[0] ?? null;
}

/** Returns the device's region `code`, or null when it is not a country, such as 419 for Latin America. */
export function resolveCountryCode(code) {
  return isSupportedCountry(code) ? code : null;
}
