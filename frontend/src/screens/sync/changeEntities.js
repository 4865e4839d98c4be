import { AGENDA_ENTITIES } from '../shared/agendaEntities';

/** The icon and tone of each entity that the app can change, and the route that edits it, if any. */
export const CHANGE_ENTITIES = {
  ...AGENDA_ENTITIES,
  business: { icon: 'storefront-outline', tone: 'teal', routeName: 'Settings' },
  contact: { icon: 'person-outline', tone: 'violet', routeName: 'ContactForm' },
  product: { icon: 'cube-outline', tone: 'amber', routeName: 'ProductForm' },
  stockLot: { icon: 'layers-outline', tone: 'amber', routeName: 'LotForm' },
  stockAdjustment: { icon: 'options-outline', tone: 'amber', routeName: 'AdjustmentForm' },
  sale: { icon: 'receipt-outline', tone: 'blue', routeName: 'SaleForm' },
  payment: { icon: 'cash-outline', tone: 'teal', routeName: 'PaymentForm' },
  consumption: { icon: 'cafe-outline', tone: 'red', routeName: 'ConsumptionForm' },
  interaction: { icon: 'chatbubbles-outline', tone: 'teal', routeName: 'InteractionForm' },
  partnerPoints: { icon: 'git-network-outline', tone: 'violet', routeName: 'PartnerPointsForm' },
  messageTemplate: { icon: 'chatbubble-outline', tone: 'teal', routeName: 'MessageTemplateForm' },
  chatMessage: { icon: 'sparkles-outline', tone: 'orange' },
};

/** Returns the params with which the entity's route edits `record`. */
export function getEditParams(entity, record) {
  switch (entity) {
    case 'partnerPoints':
      return { contactId: record.contactId, month: record.month };
    case 'messageTemplate':
      return { reason: record.reason };
    default:
      return { id: record.id };
  }
}
