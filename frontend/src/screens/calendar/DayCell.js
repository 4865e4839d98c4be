import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, PressableOpacity } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import WeekdayLabel from './WeekdayLabel';

/** One day on the header. `isMarked` adds a dot for a day that has agenda items. */
export default function DayCell({ date, isSelected, isMarked, hasWeekday = false, onSelect }) {
  const { t } = useTranslation('calendar');
  const { formatFullDate } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const isToday = date === useToday();
  const color = isSelected ? 'primary' : 'onPrimary';
  const dayOfMonth = Number(date.slice('YYYY-MM-'.length));

  return (
    <PressableOpacity
      aria-label={isMarked ? t('markedDay', { date: formatFullDate(date) }) : formatFullDate(date)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      {hasWeekday && <WeekdayLabel date={date} color={color} />}
      <AppText variant="section" color={color} maxFontSizeMultiplier={1.3}>
        {dayOfMonth}
      </AppText>
      <View style={[styles.dot, isMarked && (isSelected ? styles.selectedDot : styles.markedDot)]} />
    </PressableOpacity>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: 44,
      alignItems: 'center',
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
      gap: 2,
      borderRadius: radii.input,
    },
    today: { backgroundColor: colors.headerTile },
    selected: { backgroundColor: colors.onPrimary },
    dot: { width: 5, height: 5, borderRadius: radii.pill },
    markedDot: { backgroundColor: colors.headerProgress },
    selectedDot: { backgroundColor: colors.accent },
  });
