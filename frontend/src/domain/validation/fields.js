/**
 * zod schemas for typed input. Each turns a field's text into the value that a record stores.
 * An issue's message is a translation key, followed by `:<limit>` where one applies. The default
 * namespace is `validation`.
 */
import { z } from 'zod';

import {
  MAX_DATE,
  MAX_FRACTION_DIGITS,
  MAX_INTEGER_DIGITS,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_TEXT_LENGTH,
  MIN_DATE,
} from '../../constants/limits';
import { isNegativeDecimal } from '../../utils/decimal';
import { parseNumberInput } from '../../utils/numberInput';
import { normalizePhone } from '../../utils/phone';

/** Splits an issue's message, such as 'tooLong:80', into `{code: 'tooLong', limit: 80}`. */
export function parseValidationMessage(message) {
  const [code, limitText] = message.split(/:(?=\d+$)/);
  return { code, limit: limitText === undefined ? undefined : Number(limitText) };
}

// PostgreSQL cannot store NUL, which pasted text can contain.
const trimmedText = z.string('required').transform((text) => text.replaceAll('\0', '').trim());
const requiredText = trimmedText.pipe(z.string().min(1, 'required'));

/** Makes blank or absent input null; other input must pass `schema`. */
export function makeOptional(schema) {
  const blankAsNull = trimmedText.nullish().transform((text) => text || null);
  return blankAsNull.pipe(schema.nullable());
}

export function buildTextField(maxLength) {
  return requiredText.refine((text) => Array.from(text).length <= maxLength, `tooLong:${maxLength}`);
}

/** `parse` returns a string, or null for invalid text. */
function buildParsedField(parse, message) {
  return requiredText.transform((text) => parse(text)).pipe(z.string(message));
}

export const nameField = buildTextField(MAX_NAME_LENGTH);
export const freeTextField = buildTextField(MAX_TEXT_LENGTH);

/** An id, or a time, that the user picks from a list or a picker. */
export const selectionField = z.string('selectionRequired').min(1, 'selectionRequired');

export const dateField = z
  .string('dateRequired')
  .min(1, 'dateRequired')
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'invalidDate');

export function buildPastDateField(today) {
  return dateField.refine((date) => date <= today, 'futureDate');
}

export function buildPhoneField(countryCode) {
  return buildParsedField((text) => normalizePhone(text, countryCode), 'invalidPhone');
}

function buildNumberField(localeTag) {
  return buildParsedField((text) => parseNumberInput(text, localeTag), 'invalidNumber');
}

const countIntegerDigits = (decimal) => decimal.split('.')[0].length;
const countFractionDigits = (decimal) => decimal.split('.')[1]?.length ?? 0;

/** Yields a decimal string that is 0 or more. */
export function buildDecimalField(localeTag) {
  return buildNumberField(localeTag).pipe(
    z
      .string()
      .refine((decimal) => !isNegativeDecimal(decimal), 'tooSmall:0')
      .refine((decimal) => countIntegerDigits(decimal) <= MAX_INTEGER_DIGITS, 'tooManyDigits')
      .refine(
        (decimal) => countFractionDigits(decimal) <= MAX_FRACTION_DIGITS,
        `tooManyDecimals:${MAX_FRACTION_DIGITS}`,
      ),
  );
}

/** Yields an integer from `min` to `max`, inclusive. */
export function buildIntegerField(localeTag, { min, max }) {
  return buildNumberField(localeTag)
    .transform(Number)
    .pipe(
      z
        .number('tooManyDigits')
        .refine(Number.isInteger, 'wholeNumberRequired')
        .min(min, `tooSmall:${min}`)
        .max(max, `tooLarge:${max}`),
    );
}

export function buildQuantityField(localeTag) {
  return buildIntegerField(localeTag, { min: 1, max: MAX_QUANTITY });
}
