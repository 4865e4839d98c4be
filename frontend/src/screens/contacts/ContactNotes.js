import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 200;

/** Long notes start collapsed, so that they do not push the timeline far down the screen. */
export default function ContactNotes({ notes }) {
  const { t } = useTranslation('contacts');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.container}>
      <AppText variant="label" color="textSecondary">
        {t('details.notes')}
      </AppText>
      <AppText numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{notes}</AppText>
      {isLong && (
        <PressableOpacity
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="labelStrong" color="primaryText">
            {t(isExpanded ? 'details.showLess' : 'details.showMore')}
          </AppText>
        </PressableOpacity>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  // The 48 dp target extends into the surrounding padding.
  toggle: { marginVertical: -spacing.md },
});
