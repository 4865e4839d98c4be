import {
  buildDecimalField,
  buildPastDateField,
  buildPhoneField,
  buildQuantityField,
  dateField,
  makeOptional,
  nameField,
  parseValidationMessage,
} from './fields';

const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('trims a name and removes NUL characters', () => {
  expect(nameField.parse('  Inés\0 Peña ')).toBe('Inés Peña');
});

test('counts an emoji as one character of a name', () => {
  expect(nameField.safeParse('🌞'.repeat(80)).success).toBe(true);
});

test.each([
  ['   ', 'required'],
  [undefined, 'required'],
  ['a'.repeat(81), 'tooLong:80'],
])('rejects the name %p with %s', (input, expected) => {
  expect(getFirstMessage(nameField, input)).toBe(expected);
});

test.each(['', '  ', null, undefined])('reads the optional input %p as null', (input) => {
  expect(makeOptional(nameField).parse(input)).toBeNull();
});

test('reads a decimal in the convention of the locale', () => {
  expect(buildDecimalField('es-ES').parse('18,75')).toBe('18.75');
});

test.each([
  ['', 'required'],
  ['abc', 'invalidNumber'],
  ['-1', 'tooSmall:0'],
  ['1234567890123', 'tooManyDigits'],
  ['0.12345', 'tooManyDecimals:4'],
])('rejects the decimal %p with %s', (input, expected) => {
  expect(getFirstMessage(buildDecimalField('en-US'), input)).toBe(expected);
});

test.each([
  ['0', 'tooSmall:1'],
  ['1.5', 'wholeNumberRequired'],
  ['1000000', 'tooLarge:999999'],
  ['two', 'invalidNumber'],
])('rejects the quantity %p with %s', (input, expected) => {
  expect(getFirstMessage(buildQuantityField('en-US'), input)).toBe(expected);
});

test.each(['', null])('asks for a date when it is %p', (input) => {
  expect(getFirstMessage(dateField, input)).toBe('dateRequired');
});

test('rejects a date after today', () => {
  expect(getFirstMessage(buildPastDateField('2027-03-10'), '2027-03-11')).toBe('futureDate');
});

test('stores a national phone number in international form', () => {
  expect(buildPhoneField('US').parse('(202) 555-0143')).toBe('+12025550143');
});

test('rejects an incomplete phone number', () => {
  expect(getFirstMessage(buildPhoneField('US'), '202 55')).toBe('invalidPhone');
});

test('splits a message into its code and limit', () => {
  expect(parseValidationMessage('tooSmall:0')).toEqual({ code: 'tooSmall', limit: 0 });
});
