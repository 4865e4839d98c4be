import { useTranslation } from 'react-i18next';

import { AGENDA_FIELDS_BY_ENTITY } from '../../../domain/agendaEdits';
import { useFormatters } from '../../../hooks/useFormatters';
import ContactMatchField from './ContactMatchField';
import DateTimeRow from './DateTimeRow';
import ProposalCard from './ProposalCard';
import { useProposal } from './useProposal';

/** A proposed appointment or reminder. */
export default function AgendaProposal({ message }) {
  const { t } = useTranslation('calendar');
  const { formatDateTime } = useFormatters();
  const { type, contactIds, contactName } = message.proposedAction;
  const { textField, timeField } = AGENDA_FIELDS_BY_ENTITY[type];
  const proposal = useProposal(message, ({ fields }) => ({
    message: t(`${type}.saved`, { dateTime: formatDateTime(fields[timeField]) }),
  }));
  const hasContactField = contactIds.length > 0 || Boolean(contactName);

  return (
    <ProposalCard
      proposal={proposal}
      overline={t(`assistant:action.types.${type}`)}
      title={proposal.action[textField]}
    >
      {hasContactField && (
        <ContactMatchField
          isOptional
          label={t('contact')}
          action={proposal.action}
          value={proposal.draft.contactId}
          {...proposal.getFieldProps('contactId')}
        />
      )}
      <DateTimeRow mode="date" proposal={proposal} />
      <DateTimeRow mode="time" proposal={proposal} />
    </ProposalCard>
  );
}
