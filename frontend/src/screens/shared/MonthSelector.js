import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { addMonths, getMonth } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';

/**
 * Steps through the months up to the current one, on a ScreenHeader.
 * @param {string} props.month 'YYYY-MM'
 * @param {(month: string) => void} props.onChange
 * @param {boolean} [props.isCompact] Fills a narrow column with smaller text, in place of being centered.
 */
export default function MonthSelector({ month, onChange, isCompact = false, style }) {
  const { t } = useTranslation('sales');
  const { formatMonth } = useFormatters();
  const today = useToday();

  return (
    <View style={[styles.row, !isCompact && styles.centered, style]}>
      <IconButton
        variant="header"
        icon="chevron-back"
        size={20}
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText
        aria-live="polite"
        variant={isCompact ? 'labelStrong' : 'cardTitle'}
        color="onPrimary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.month}
      >
        {capitalizeText(formatMonth(month))}
      </AppText>
      <IconButton
        variant="header"
        icon="chevron-forward"
        size={20}
        label={t('nextMonth')}
        isDisabled={month >= getMonth(today)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets extend into the gaps around the row.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.cardGap },
  centered: { alignSelf: 'center', minWidth: 260 },
  month: { flexGrow: 1, flexShrink: 1 },
});
