/**
 * The server stores a message's `proposedAction` and `query` without checking them, and a newer app on another
 * phone can write types that this one lacks. These schemas are the shapes that a card can display.
 */
import { z } from 'zod';

const idsField = z.array(z.string());
const dateField = z.iso.date();
const timeField = z.iso.time({ precision: z.TimePrecision.Minute });
const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const decimalField = z.string().regex(/^\d+(\.\d+)?$/);

const actionFields = {
  contactIds: idsField,
  contactName: z.string().nullish(),
  date: dateField.nullish(),
  selections: z.object({ date: dateField, time: timeField }).partial().optional(),
};
const agendaActionFields = { ...actionFields, time: timeField.nullish() };

const saleLineSchema = z.object({
  productIds: idsField,
  productName: z.string().nullish(),
  qty: z.int(),
  unitPrice: decimalField.nullish(),
});

const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sale'), ...actionFields, lines: z.array(saleLineSchema) }),
  z.object({ type: z.literal('appointment'), ...agendaActionFields, title: z.string() }),
  z.object({ type: z.literal('reminder'), ...agendaActionFields, text: z.string() }),
]);

const querySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('agenda'), date: dateField }),
  z.object({ type: z.literal('balances'), contactIds: idsField.optional() }),
  z.object({ type: z.literal('expiring') }),
  z.object({ type: z.literal('lastPurchase'), contactIds: idsField }),
  z.object({ type: z.literal('monthTotals'), month: monthField }),
  z.object({ type: z.literal('myDay') }),
  z.object({ type: z.literal('stock'), productIds: idsField }),
]);

export function hasValidAction(message) {
  return actionSchema.safeParse(message.proposedAction).success;
}

export function hasValidQuery(message) {
  return querySchema.safeParse(message.query).success;
}
