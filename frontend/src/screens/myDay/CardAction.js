import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';

/** One action of a My Day card. It ignores presses until the promise of the previous `onPress` settles. */
export default function CardAction({ contact, icon, label, isPrimary = false, onPress }) {
  const isRunningRef = useRef(false);

  async function handlePress() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await onPress();
    } finally {
      isRunningRef.current = false;
    }
  }

  return (
    <PressableOpacity aria-label={`${label}, ${contact.name}`} onPress={handlePress} style={styles.action}>
      <Icon name={icon} color="primaryText" />
      <AppText
        variant={isPrimary ? 'captionStrong' : 'caption'}
        color={isPrimary ? 'primaryText' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
  },
});
