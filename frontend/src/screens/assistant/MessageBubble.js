import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';
import { useBusiness } from '../../hooks/useBusiness';
import Bubble from '../shared/Bubble';

function MessageBubble({ message: { role, text } }) {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();
  const isOwn = role === 'user';

  return (
    <Bubble isOwn={isOwn}>
      <AppText
        selectable
        aria-label={t(`messageLabel.${role}`, { assistantName, text })}
        color={isOwn ? 'onPrimary' : 'text'}
      >
        {text}
      </AppText>
    </Bubble>
  );
}

export default memo(MessageBubble);
