import { sumBy } from '../../utils/collections';
import { listRecords } from '../records';
import {
  listCalendarRows,
  listConsumptionRows,
  listContactRows,
  listInteractionRows,
  listPartnerPointsRows,
  listPaymentRows,
  listProductRows,
  listSaleRows,
} from './exportRows';

/** The importer recognizes the headers of contacts, products, sales and partnerPoints in both languages. */
const TABLES = {
  contacts: {
    entities: ['contact'],
    listRows: listContactRows,
    columns: {
      name: 'text',
      type: 'text',
      phone: 'text',
      notes: 'text',
      followUpDays: 'number',
      rank: 'text',
      sponsor: 'text',
      id: 'text',
      sponsorId: 'text',
    },
  },
  products: {
    entities: ['product'],
    listRows: listProductRows,
    columns: {
      product: 'text',
      sku: 'text',
      price: 'number',
      cost: 'number',
      points: 'number',
      daysPerUnit: 'number',
      stock: 'number',
      expiresOn: 'date',
      expiredUnits: 'number',
      archivedOn: 'date',
    },
  },
  sales: {
    entities: ['sale'],
    listRows: listSaleRows,
    columns: {
      date: 'date',
      contact: 'text',
      phone: 'text',
      product: 'text',
      sku: 'text',
      qty: 'number',
      unitPrice: 'number',
      unitCost: 'number',
      unitPoints: 'number',
      total: 'number',
      profit: 'number',
      unpaidAmount: 'number',
    },
  },
  payments: {
    entities: ['payment'],
    listRows: listPaymentRows,
    columns: { date: 'date', contact: 'text', phone: 'text', amount: 'number' },
  },
  interactions: {
    entities: ['interaction'],
    listRows: listInteractionRows,
    columns: { date: 'date', time: 'text', contact: 'text', type: 'text', notes: 'text' },
  },
  calendar: {
    entities: ['appointment', 'reminder'],
    listRows: listCalendarRows,
    columns: {
      date: 'date',
      time: 'text',
      type: 'text',
      description: 'text',
      contact: 'text',
      status: 'text',
    },
  },
  consumption: {
    entities: ['consumption'],
    listRows: listConsumptionRows,
    columns: { date: 'date', product: 'text', sku: 'text', qty: 'number' },
  },
  partnerPoints: {
    entities: ['partnerPoints'],
    listRows: listPartnerPointsRows,
    columns: {
      name: 'text',
      phone: 'text',
      month: 'text',
      points: 'number',
      rank: 'text',
      sponsor: 'text',
      id: 'text',
      sponsorId: 'text',
    },
  },
};

export const EXPORT_TABLE_NAMES = Object.keys(TABLES);

export function countTableRecords(records, tableName) {
  return sumBy(TABLES[tableName].entities, (entity) => listRecords(records, entity).length);
}

/**
 * Returns one table as a sheet for writeXlsx.
 *
 * @param {{records: object, today: string, t: Function}} context `t` translates the importExport namespace.
 */
export function buildExportSheet(tableName, context) {
  const { columns, listRows } = TABLES[tableName];
  const columnNames = Object.keys(columns);
  return {
    name: context.t(`workbook.sheets.${tableName}`),
    columns: columnNames.map((name) => ({
      header: context.t(`workbook.columns.${name}`),
      type: columns[name],
    })),
    rows: listRows(context).map((row) => columnNames.map((name) => row[name] ?? null)),
  };
}
