import { findMax } from '../utils/collections';
import { normalizeSearchText } from '../utils/searchText';
import { buildCreate, buildDelete, buildUpdate } from './edits';
import { MY_DAY_REASONS } from './myDayOrder';
import { compareByLastEdit } from './ordering';
import { listRecords } from './records';

export const MESSAGE_REASONS = [...MY_DAY_REASONS, 'unpaidBalance'];

const EXTRA_FIELD_BY_REASON = {
  appointmentToday: 'time',
  restockOverdue: 'product',
  restockDue: 'product',
  unpaidBalance: 'amount',
};

// Co-owners share templates and can use different languages, so both spellings always work.
const FIELDS_BY_PLACEHOLDER = new Map([
  ['{name}', 'name'],
  ['{nombre}', 'name'],
  ['{product}', 'product'],
  ['{producto}', 'product'],
  ['{amount}', 'amount'],
  ['{monto}', 'amount'],
  ['{time}', 'time'],
  ['{hora}', 'time'],
]);

const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;
const TITLE_PATTERN = /^(mrs?|ms|miss|dra?|sra?|srta|senora?|dona|ti[ao]|aunt|uncle|lic|ing|prof|ma)\.?$/;

const getPlaceholderField = (placeholder) => FIELDS_BY_PLACEHOLDER.get(placeholder.toLowerCase());

/** Returns the fields that a template for `reason` can contain. */
export function listTemplateFields(reason) {
  return ['name', EXTRA_FIELD_BY_REASON[reason]].filter(Boolean);
}

/** Returns whether a draft for `reason` can fill every placeholder of `templateText`. */
export function isTemplateFillable(templateText, reason) {
  const placeholders = templateText.match(PLACEHOLDER_PATTERN) ?? [];
  return placeholders.every((placeholder) =>
    listTemplateFields(reason).includes(getPlaceholderField(placeholder)),
  );
}

/** Replaces placeholders in one pass, so a value that looks like a placeholder stays as it is. */
export function fillTemplate(templateText, valuesByField) {
  return templateText.replace(
    PLACEHOLDER_PATTERN,
    (placeholder) => valuesByField[getPlaceholderField(placeholder)] ?? placeholder,
  );
}

function isNameWord(word) {
  return /\p{L}/u.test(word) && !TITLE_PATTERN.test(normalizeSearchText(word));
}

/** Returns `fullName` through its first word that is not a title or a symbol: "Ana", "Doña Lupita", "🌸 Ana". */
export function getFirstName(fullName) {
  const words = fullName.split(/ +/);
  const nameIndex = words.findIndex(isNameWord);
  return nameIndex === -1 ? fullName : words.slice(0, nameIndex + 1).join(' ');
}

function listTemplates(records, reason) {
  return listRecords(records, 'messageTemplate').filter((template) => template.reason === reason);
}

/** Returns the business's own template for `reason`, or undefined when it uses the default. */
export function findTemplate(records, reason) {
  return findMax(listTemplates(records, reason), compareByLastEdit);
}

/** `id` is used only when `reason` has no template yet. A null `text` returns to the default. */
export function buildTemplateEdits(records, { id, reason, text }) {
  if (text === null) {
    return listTemplates(records, reason).map((template) => buildDelete('messageTemplate', template.id));
  }
  const template = findTemplate(records, reason);
  return [
    template
      ? buildUpdate('messageTemplate', template.id, { text })
      : buildCreate('messageTemplate', { id, reason, text }),
  ];
}
