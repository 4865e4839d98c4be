import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { useBusiness } from '../../hooks/useBusiness';
import ActionCard from './actions/ActionCard';
import Answer from './answers/Answer';
import Bubble from './Bubble';

function Message({ message }) {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();
  const { id, role, text, proposedAction, query } = message;
  const isOwn = role === 'user';

  return (
    <>
      <Bubble isOwn={isOwn}>
        <AppText
          selectable
          aria-label={t(`messageLabel.${role}`, { assistantName, text })}
          color={isOwn ? 'onPrimary' : 'text'}
        >
          {text}
        </AppText>
      </Bubble>
      {(proposedAction || query) && (
        // The key resets a card's state when the list recycles this component for another message.
        <View key={id} style={styles.card}>
          {proposedAction ? <ActionCard message={message} /> : <Answer query={query} />}
        </View>
      )}
    </>
  );
}

export default memo(Message);

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 328 },
});
