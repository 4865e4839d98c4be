import { AGENDA_ENTITIES } from '../../shared/agendaEntities';

/** The icon, tone and form route of each `proposedAction.type`. */
export const ACTION_TYPES = {
  sale: { icon: 'bag-handle-outline', tone: 'teal', routeName: 'SaleForm' },
  ...AGENDA_ENTITIES,
};
