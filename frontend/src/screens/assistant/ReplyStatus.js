import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, Icon } from '../../components';
import { spacing } from '../../constants/theme';
import TypingBubble from './TypingBubble';
import { useUnavailableReason } from './useUnavailableReason';

/**
 * Follows a user message that has no reply.
 * @param {'pending'|'timeout'|'failed'} props.status
 */
export default function ReplyStatus({ status, onRetry }) {
  const { t } = useTranslation('assistant');
  const isUnavailable = useUnavailableReason() !== null;

  if (status === 'pending') {
    return <TypingBubble />;
  }
  return (
    <View style={styles.failure}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText role="alert" aria-live="polite" variant="captionStrong" color="error" style={styles.text}>
        {t(`replyFailure.${status}`)}
      </AppText>
      <Chip icon="refresh" label={t('common:retry')} isDisabled={isUnavailable} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  text: { flexShrink: 1, marginEnd: spacing.xs },
});
