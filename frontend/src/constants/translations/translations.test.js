import en from './en';
import es from './es';

/** Returns `[keyPath, text]` for every text in `translations`. */
function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = (translations) =>
  listEntries(translations)
    .map(([key]) => key)
    .sort();

/** A singular form may spell its number out, so `count` is left out. */
function getPlaceholdersByKey(translations) {
  const findPlaceholders = (text) => new Set(text.match(/\{\{(?!count\b)\w+/g));
  return Object.fromEntries(listEntries(translations).map(([key, text]) => [key, findPlaceholders(text)]));
}

test('English and Spanish have the same keys', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('English and Spanish texts have the same placeholders', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});
