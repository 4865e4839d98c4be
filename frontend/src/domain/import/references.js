import { listRecordsBy } from '../records';

const PRODUCT_REFERRERS = ['stockLot', 'sale', 'consumption'];
const CONTACT_REFERRERS = ['sale', 'payment', 'interaction', 'appointment', 'reminder', 'partnerPoints'];

export function isProductReferenced(records, productId) {
  return PRODUCT_REFERRERS.some(
    (entity) => listRecordsBy(records, entity, 'productId', productId).length > 0,
  );
}

/** Does not consider sponsor links, which have no index. */
export function isContactReferenced(records, contactId) {
  return CONTACT_REFERRERS.some(
    (entity) => listRecordsBy(records, entity, 'contactId', contactId).length > 0,
  );
}
