import { StyleSheet } from 'react-native';

import { AppText, Icon, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';

export default function CardAction({ contact, icon, label, isPrimary = false, onPress }) {
  return (
    <PressableOpacity aria-label={`${label}, ${contact.name}`} onPress={onPress} style={styles.action}>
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
