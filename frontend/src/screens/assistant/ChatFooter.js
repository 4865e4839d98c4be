import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFeedback } from '../../hooks/useFeedback';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import { useTheme } from '../../hooks/useTheme';
import Composer from './Composer';
import { useUnavailableReason } from './useUnavailableReason';

const SUGGESTED_QUERY_TYPES = ['balances', 'monthTotals', 'myDay', 'expiring', 'agenda'];

/** The suggestion chips and the composer, above the tab bar. A snackbar replaces the chips. */
export default function ChatFooter({ onSend }) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const hasSnackbar = useFeedback((feedback) => isFocused && feedback.snackbar !== null);
  const unavailableReason = useUnavailableReason();
  const paddingBottom = useBottomInset() + spacing.md;
  const [composerHeight, setComposerHeight] = useState(0);
  const suggestions = SUGGESTED_QUERY_TYPES.map((type) => t(`suggestions.${type}`));
  useSnackbarOffset(paddingBottom + composerHeight);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <LinearGradient colors={[colors.pageTransparent, colors.page]} style={styles.gradient} />
      {!unavailableReason && (
        <ChipGroup isScrollable label={t('suggestions.label')} style={hasSnackbar && styles.hidden}>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => onSend(text)} />
          ))}
        </ChipGroup>
      )}
      <View onLayout={({ nativeEvent }) => setComposerHeight(nativeEvent.layout.height)}>
        <Composer unavailableReason={unavailableReason} onSend={onSend} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  gradient: {
    position: 'absolute',
    top: -spacing.md,
    right: 0,
    left: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
