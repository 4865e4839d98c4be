import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBusiness } from '../../hooks/useBusiness';
import Bubble from '../shared/Bubble';
import TypingDot from './TypingDot';

const DOT_DELAYS_MS = [0, 160, 320];

export default function TypingBubble() {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();

  return (
    <Bubble accessible role="progressbar" aria-label={t('typing', { assistantName })} style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { flexDirection: 'row', alignItems: 'center', gap: 5, height: 40 },
});
