import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow } from '../../../components';
import { findActionRecord, getActionState } from '../../../domain/chatActions';
import { useRecords } from '../../../hooks/useRecords';
import ActionIcon from './ActionIcon';
import AgendaProposal from './AgendaProposal';
import SaleProposal from './SaleProposal';
import SavedRecordRow from './SavedRecordRow';

/** The card of a message that has a `proposedAction`. Once confirmed or discarded, it is a single row. */
export default function ActionCard({ message }) {
  const { t } = useTranslation('assistant');
  const state = useRecords((records) => getActionState(records, message));
  const record = useRecords((records) => findActionRecord(records, message));
  const { type } = message.proposedAction;

  if (state === 'proposed') {
    return type === 'sale' ? <SaleProposal message={message} /> : <AgendaProposal message={message} />;
  }
  return (
    <Card isPadded={false}>
      {record ? (
        <SavedRecordRow entity={type} record={record} />
      ) : (
        <ListRow
          leading={<ActionIcon type={type} tone="gray" />}
          title={t(`action.types.${type}`)}
          titleColor="textSecondary"
          trailing={<Badge label={t(`action.states.${state}`)} />}
        />
      )}
    </Card>
  );
}
