import { useTranslation } from 'react-i18next';

import ContactMatchField from './ContactMatchField';
import DateTimeRow from './DateTimeRow';
import ProposalCard from './ProposalCard';
import { useProposal } from './useProposal';

/** A proposed appointment or reminder. */
export default function AgendaProposal({ message }) {
  const { t } = useTranslation('calendar');
  const { type, title, text, contactIds, contactName } = message.proposedAction;
  const proposal = useProposal(message, () => ({ message: t(`${type}.saved`) }));
  const hasPerson = contactIds.length > 0 || Boolean(contactName);

  return (
    <ProposalCard
      proposal={proposal}
      overline={t(`assistant:action.types.${type}`)}
      title={type === 'appointment' ? title : text}
    >
      {hasPerson && (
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
