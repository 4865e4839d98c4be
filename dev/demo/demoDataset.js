import { randomUUID } from 'node:crypto';

import { addDays, toInstant } from 'frontend/src/utils/dates';

import { buildActivity } from './activity';
import { buildChat } from './chat';
import { buildContacts, buildPartnerPoints } from './contacts';
import { PRODUCT_PHOTOS } from './productPhotos';
import { PRODUCTS } from './products';
import { buildPayments, buildSales } from './sales';
import { buildConsumptions, buildStock } from './stock';

const BUSINESS_AGE_DAYS = 220;
const ENTRY_TIME = '10:00';

const MESSAGE_TEMPLATE = {
  reason: 'coldClient',
  text: 'Hi {name}, it’s Rosa! New flavors just came in. Would you like a sample?',
};

/** Dates each record's creation by its own date field, or by `defaultDate` when it has none. */
function addCreatedAt(records, defaultDate) {
  return records.map((record) => ({
    ...record,
    createdAt: record.at ?? toInstant(record.date ?? record.receivedOn ?? defaultDate, ENTRY_TIME),
  }));
}

function buildProducts(archivedAt) {
  return Object.values(PRODUCTS).map((product) => ({
    ...product,
    photoId: PRODUCT_PHOTOS.find(({ productId }) => productId === product.id)?.id,
    archivedAt: product === PRODUCTS.cocoa ? archivedAt : undefined,
  }));
}

/** Returns the business fields and the records by entity of the demo, dated relative to `today`. */
export function buildDemoDataset(today) {
  const startDate = addDays(today, -BUSINESS_AGE_DAYS);
  const lastWeek = addDays(today, -7);
  const sales = buildSales(today);
  const consumptions = buildConsumptions(today);
  const stock = buildStock(today, { sales, consumptions });
  const activity = buildActivity(today);
  const chat = buildChat(today);

  return {
    business: { name: 'Rosa’s Wellness', currency: 'USD', pointsGoal: 2500 },
    records: {
      contact: addCreatedAt(buildContacts(), startDate),
      product: addCreatedAt(buildProducts(toInstant(lastWeek, ENTRY_TIME)), startDate),
      stockLot: addCreatedAt(stock.lots),
      stockAdjustment: addCreatedAt(stock.adjustments),
      sale: addCreatedAt(sales),
      payment: addCreatedAt(buildPayments(today)),
      consumption: addCreatedAt(consumptions),
      interaction: addCreatedAt(activity.interactions),
      appointment: addCreatedAt(activity.appointments, lastWeek),
      reminder: addCreatedAt([...activity.reminders, chat.reminder], lastWeek),
      partnerPoints: addCreatedAt(buildPartnerPoints(today), lastWeek),
      messageTemplate: addCreatedAt([{ id: randomUUID(), ...MESSAGE_TEMPLATE }], lastWeek),
      chatMessage: addCreatedAt(chat.messages),
    },
  };
}
