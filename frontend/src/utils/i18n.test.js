import { createI18n, resolveLanguage } from './i18n';

test.each([
  ['system', 'es-MX', 'es'],
  ['system', 'pt-BR', 'en'],
  ['en', 'es-MX', 'en'],
])('resolves the preference %s on a %s device to %s', (preference, localeTag, expected) => {
  expect(resolveLanguage(preference, localeTag)).toBe(expected);
});

test('translates a count of one million in Spanish', () => {
  expect(createI18n('es').t('dayCount', { count: 1_000_000 })).toBe('1.000.000 días');
});

test('groups the digits of a count in the locale of the device', () => {
  expect(createI18n('es', 'es-MX').t('dayCount', { count: 3000 })).toBe('3,000 días');
});

test('inserts markup and placeholders in a value as plain text', () => {
  const text = createI18n('en').t('editedBy', { email: '<a&b> $t(save) {{x}}', dateTime: 'Mar 10' });

  expect(text).toBe('Edited by <a&b> $t(save) {{x}} · Mar 10');
});
