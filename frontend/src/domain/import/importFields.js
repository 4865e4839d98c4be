import { HEADER_PATTERNS } from './headerPatterns';

/**
 * @typedef {object} ImportField
 * @property {string} name The key in a row's values.
 * @property {string} type Selects the reader in fieldReaders.js.
 * @property {RegExp[]} [headers] Absent for a personName, which columnMapping.js assembles from parts.
 * @property {RegExp[]} [fallbackHeaders] A personName takes these columns only when no other has a name.
 * @property {boolean} [isRequired] The file must have this column.
 * @property {boolean} [isRequiredWhenMapped] The column is optional, but a blank cell in it is invalid.
 */

const NAME = { name: 'name', type: 'personName', isRequired: true };
const PHONE = { name: 'phone', type: 'phone', headers: HEADER_PATTERNS.phone };
const SKU = { name: 'sku', type: 'shortText', headers: HEADER_PATTERNS.sku };
const UNIT_POINTS = { name: 'points', type: 'decimal', headers: HEADER_PATTERNS.unitPoints };
const NETWORK_FIELDS = [
  { name: 'rank', type: 'shortText', headers: HEADER_PATTERNS.rank },
  { name: 'sponsorName', type: 'shortText', headers: HEADER_PATTERNS.sponsorName },
  { name: 'externalId', type: 'shortText', headers: HEADER_PATTERNS.externalId },
  { name: 'sponsorExternalId', type: 'shortText', headers: HEADER_PATTERNS.sponsorExternalId },
];

/** @type {Record<string, ImportField[]>} An earlier field has the first choice of columns. */
export const FIELDS_BY_KIND = {
  contacts: [
    { ...NAME, fallbackHeaders: HEADER_PATTERNS.seller },
    PHONE,
    { name: 'type', type: 'contactType', headers: HEADER_PATTERNS.contactType },
    { name: 'notes', type: 'longText', headers: HEADER_PATTERNS.notes },
    { name: 'followUpDays', type: 'followUpDays', headers: HEADER_PATTERNS.followUpDays },
    ...NETWORK_FIELDS,
  ],
  products: [
    { name: 'name', type: 'productName', headers: HEADER_PATTERNS.productName, isRequired: true },
    SKU,
    { name: 'price', type: 'decimal', headers: HEADER_PATTERNS.price, isRequired: true },
    { name: 'cost', type: 'decimal', headers: HEADER_PATTERNS.cost },
    UNIT_POINTS,
    { name: 'daysPerUnit', type: 'daysPerUnit', headers: HEADER_PATTERNS.daysPerUnit },
    { name: 'quantity', type: 'stockCount', headers: HEADER_PATTERNS.stock },
    { name: 'expiresOn', type: 'expiryDate', headers: HEADER_PATTERNS.expiresOn },
    { name: 'archivedOn', type: 'pastDate', headers: HEADER_PATTERNS.archivedOn },
  ],
  sales: [
    { name: 'date', type: 'pastDate', headers: HEADER_PATTERNS.saleDate, isRequired: true },
    { name: 'contactName', type: 'personName', fallbackHeaders: HEADER_PATTERNS.seller, isRequired: true },
    { name: 'productName', type: 'productName', headers: HEADER_PATTERNS.productName, isRequired: true },
    { name: 'qty', type: 'quantity', headers: HEADER_PATTERNS.qty, isRequiredWhenMapped: true },
    { name: 'unitPrice', type: 'decimal', headers: HEADER_PATTERNS.price },
    { name: 'lineTotal', type: 'decimal', headers: HEADER_PATTERNS.lineTotal },
    { name: 'discount', type: 'discount', headers: HEADER_PATTERNS.discount },
    { name: 'status', type: 'saleStatus', headers: HEADER_PATTERNS.saleStatus },
    { name: 'unitCost', type: 'decimal', headers: HEADER_PATTERNS.cost },
    UNIT_POINTS,
    PHONE,
    SKU,
  ],
  partners: [
    NAME,
    PHONE,
    { name: 'points', type: 'decimal', headers: HEADER_PATTERNS.partnerPoints },
    { name: 'month', type: 'month', headers: HEADER_PATTERNS.month },
    ...NETWORK_FIELDS,
  ],
};

export const IMPORT_KINDS = Object.keys(FIELDS_BY_KIND);

/** A name joins its parts, a phone takes the first valid number, and notes are concatenated. */
export function acceptsSeveralColumns(field) {
  return ['personName', 'productName', 'phone', 'longText'].includes(field.type);
}
