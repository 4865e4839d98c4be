import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { hasValidAction, hasValidQuery } from '../../domain/validation/chatCardSchema';
import ActionCard from './actions/ActionCard';
import Answer from './answers/Answer';

/** The card of a message that has a `proposedAction` or a `query`. */
function MessageCard({ message }) {
  const { t } = useTranslation('assistant');

  if (hasValidAction(message)) {
    return <ActionCard message={message} />;
  }
  if (hasValidQuery(message)) {
    return <Answer query={message.query} />;
  }
  return <Banner icon="information-circle-outline" text={t('unsupportedCard')} />;
}

export default memo(MessageCard);
