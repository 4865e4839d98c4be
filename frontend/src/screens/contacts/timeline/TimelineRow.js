import { memo } from 'react';

import AgendaItemRow from './AgendaItemRow';
import InteractionRow from './InteractionRow';
import PaymentRow from './PaymentRow';
import SaleRow from './SaleRow';

const ROWS_BY_ENTITY = {
  sale: SaleRow,
  payment: PaymentRow,
  interaction: InteractionRow,
  appointment: AgendaItemRow,
  reminder: AgendaItemRow,
};

/** @param {import('../../../domain/timeline').TimelineEntry} entry */
function TimelineRow(entry) {
  const Row = ROWS_BY_ENTITY[entry.entity];
  return <Row {...entry} />;
}

export default memo(TimelineRow);
