/** Turns the cells of one field into a stored value, by the rules of the forms. */
import { MAX_QUANTITY } from '../../constants/limits';
import { getMonth } from '../../utils/dates';
import { normalizeSearchText } from '../../utils/searchText';
import { buildContactSchema } from '../validation/contactSchema';
import {
  buildDecimalField,
  buildIntegerField,
  buildPastDateField,
  buildQuantityField,
  dateField,
  freeTextField,
  nameField,
  parseValidationMessage,
  selectionField,
} from '../validation/fields';
import { buildProductSchema } from '../validation/productSchema';
import { getCellText, isErrorCell } from './cellText';
import { parseFormattedCell } from './columnFormats';
import { pickPhone } from './phoneCells';

/** @typedef {{value?: *, otherPhones?: string[], error?: {code: string, limit?: number}}} FieldReading */

// The forms' schemas receive numbers that are already parsed, with a decimal point.
const DECIMAL_POINT_LOCALE = 'en-US';

// "Null" is also a family name.
const NO_VALUE_PATTERN = /^([-–—"“”]*|[Nn]\/[Aa]|null|NULL)$/;
const NO_EXPIRY_PATTERN =
  /^(never|none|nunca|no|no (expiry|caduca|vence|aplica)|(doesn.t|does not) expire|sin .*)$/;
const CANCELLED_STATUS_PATTERN =
  /\b(cancel|void|refund|return|reject|anulad|devuelt|devolucion|reembols|rechazad)/;
const CONTACT_TYPE_PATTERNS = {
  prospect: /\b(prospect|lead|potential|potencial|interesad)/,
  partner: /\b(partner|soci[oa]|distribu|associate|asociad|consult|downline|team|equipo)/,
  client: /\b(client|customer|buyer|comprador)/,
};

/** @returns {FieldReading} */
export function validateValue(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? { error: parseValidationMessage(error.issues[0].message) } : { value: data };
}

function readShortText(cells) {
  return validateValue(nameField, cells.map(getCellText).join(' ').replace(/\s+/g, ' ').normalize());
}

function readLongText(cells) {
  return validateValue(freeTextField, cells.map(getCellText).join('\n').normalize());
}

function readContactType([cell]) {
  const text = normalizeSearchText(getCellText(cell));
  const type = Object.keys(CONTACT_TYPE_PATTERNS).find((name) => CONTACT_TYPE_PATTERNS[name].test(text));
  return type ? { value: type } : { error: { code: 'invalidType' } };
}

/** 10 can be a percentage or an amount, so the value says only whether the row has a discount. */
function readDiscount([cell]) {
  return { value: /[1-9]/.test(getCellText(cell)) };
}

/** "Cancelado" also means paid in some countries, so the error's text says how to import such rows. */
function readSaleStatus([cell]) {
  const isCancelled = CANCELLED_STATUS_PATTERN.test(normalizeSearchText(getCellText(cell)));
  return isCancelled ? { error: { code: 'cancelledSale' } } : { value: null };
}

function readPhone(cells, countryCode) {
  const { phone, otherPhones } = pickPhone(cells.map(getCellText), countryCode);
  const hasOnlyInvalidPhones = phone === null && otherPhones.length > 0;
  return hasOnlyInvalidPhones ? { error: { code: 'invalidPhone' } } : { value: phone, otherPhones };
}

function createTypeReader(type, { format, countryCode, today }) {
  function createParsingReader(errorCode, schema) {
    return ([cell]) => {
      const value = parseFormattedCell(cell, type, format);
      return value === null ? { error: { code: errorCode } } : validateValue(schema, value);
    };
  }
  const createNumberReader = (schema) => createParsingReader('invalidNumber', schema);
  const createDateReader = (schema) => createParsingReader('invalidDate', schema);
  const localeTag = DECIMAL_POINT_LOCALE;

  switch (type) {
    case 'personName':
    case 'productName':
    case 'shortText':
      return readShortText;
    case 'longText':
      return readLongText;
    case 'contactType':
      return readContactType;
    case 'phone':
      return (cells) => readPhone(cells, countryCode);
    case 'discount':
      return readDiscount;
    case 'saleStatus':
      return readSaleStatus;
    case 'decimal':
      return createNumberReader(buildDecimalField(localeTag));
    case 'quantity':
      return createNumberReader(buildQuantityField(localeTag));
    case 'stockCount':
      return createNumberReader(buildIntegerField(localeTag, { min: 0, max: MAX_QUANTITY }));
    case 'daysPerUnit':
      return createNumberReader(buildProductSchema({ localeTag }).shape.daysPerUnit);
    case 'followUpDays':
      return createNumberReader(buildContactSchema({ localeTag }).shape.followUpDays);
    case 'pastDate':
      return createDateReader(buildPastDateField(today));
    case 'expiryDate':
      return createDateReader(dateField);
    case 'month': {
      const firstDayField = selectionField.transform((month) => `${month}-01`);
      return createDateReader(firstDayField.pipe(buildPastDateField(today)).transform(getMonth));
    }
    default:
      throw new Error(`unknown field type ${type}`);
  }
}

function hasValue(field, cell) {
  const text = getCellText(cell);
  const isNoExpiry = field.type === 'expiryDate' && NO_EXPIRY_PATTERN.test(normalizeSearchText(text));
  return !isNoExpiry && !NO_VALUE_PATTERN.test(text);
}

/**
 * Returns a function from the field's cells in one row to a FieldReading. Readings are cached, because a
 * sales file repeats a few dates, names and prices thousands of times.
 */
export function createFieldReader(field, context) {
  const readCells = createTypeReader(field.type, context);
  const isRequired = field.isRequired || field.isRequiredWhenMapped;
  const blankReading = isRequired ? { error: { code: 'required' } } : { value: null };
  const readingsByKey = new Map();

  function readField(cells) {
    if (cells.some(isErrorCell)) {
      return { error: { code: 'formulaError' } };
    }
    const filledCells = cells.filter((cell) => hasValue(field, cell));
    return filledCells.length > 0 ? readCells(filledCells) : blankReading;
  }

  return (cells) => {
    const key = cells.length === 1 ? cells[0] : JSON.stringify(cells);
    if (!readingsByKey.has(key)) {
      readingsByKey.set(key, readField(cells));
    }
    return readingsByKey.get(key);
  };
}
