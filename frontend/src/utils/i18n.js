// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import en from '../constants/translations/en';
import es from '../constants/translations/es';

const OTHER_SUFFIX = /_other$/;

/** Spanish selects the plural form `many` for whole millions. Its text is the same as for `other`. */
function addManyForms(translations) {
  const result = {};
  for (const [key, value] of Object.entries(translations)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (OTHER_SUFFIX.test(key)) {
      result[key.replace(OTHER_SUFFIX, '_many')] = value;
    }
  }
  return result;
}

const resources = { en, es: addManyForms(es) };

/** Returns 'en' or 'es'. `preference` is one of those, or 'system' to follow the device's `localeTag`. */
export function resolveLanguage(preference, localeTag) {
  if (preference !== 'system') {
    return preference;
  }
  return localeTag.split('-')[0] === 'es' ? 'es' : 'en';
}

/** An i18next formatter module that groups the digits of every interpolated number. */
function createNumberFormatter(localeTag) {
  const numberFormat = new Intl.NumberFormat(localeTag);
  return {
    type: 'formatter',
    format: (value) => (typeof value === 'number' ? numberFormat.format(value) : value),
  };
}

/** `localeTag` decides how numbers are written. */
export function createI18n(language, localeTag = language) {
  const i18n = createInstance({
    lng: language,
    resources,
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as text, never as HTML.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  i18n.use(createNumberFormatter(localeTag)).init();
  return i18n;
}
