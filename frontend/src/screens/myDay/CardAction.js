import { StyleSheet } from 'react-native';

import { AppText, Icon, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';

export default function CardAction({ contact, icon, label, isPrimary = false, onPress }) {
  return (
    <PressableOpacity
      aria-label={`${label}, ${contact.name}`}
      onPress={onPress}
      style={[styles.action, isPrimary && styles.primary]}
    >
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
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
  },
  // Only the primary label has two words in every language. Shrinking another would break it inside a word.
  primary: { flexShrink: 1 },
});
