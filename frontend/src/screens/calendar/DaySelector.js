import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../components';
import { listMarkedDates } from '../../domain/calendar';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { addDays, addMonthsToDate } from '../../utils/dates';
import { WEEK_DAY_COUNT } from '../../utils/weeks';
import HeaderTextButton from './HeaderTextButton';
import MonthGrid from './MonthGrid';
import WeekStrip from './WeekStrip';

const SWIPE_DISTANCE = 24;

/** A week strip that expands to a month. The arrows and a horizontal swipe move by the visible period. */
export default function DaySelector({ selectedDate, onSelect, onSelectToday }) {
  const { t } = useTranslation('calendar');
  const { localization } = useServices();
  const records = useRecords();
  const today = useToday();
  const [period, setPeriod] = useState('week');
  const markedDates = useMemo(() => new Set(listMarkedDates(records, today)), [records, today]);
  const isWeek = period === 'week';
  const PeriodView = isWeek ? WeekStrip : MonthGrid;

  function movePeriods(periodCount) {
    onSelect(
      isWeek
        ? addDays(selectedDate, periodCount * WEEK_DAY_COUNT)
        : addMonthsToDate(selectedDate, periodCount),
    );
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => movePeriods(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <PeriodView
          selectedDate={selectedDate}
          markedDates={markedDates}
          firstWeekdayIndex={localization.getFirstWeekdayIndex()}
          onSelect={onSelect}
        />
        <View style={styles.controls}>
          <IconButton
            variant="header"
            size={18}
            icon="chevron-back"
            label={t(`${period}.previous`)}
            onPress={() => movePeriods(-1)}
          />
          <HeaderTextButton
            icon="today-outline"
            label={t('common:today')}
            aria-label={t('goToToday')}
            onPress={onSelectToday}
          />
          <HeaderTextButton
            icon={isWeek ? 'chevron-down' : 'chevron-up'}
            label={t(isWeek ? 'month.show' : 'week.show')}
            aria-expanded={!isWeek}
            onPress={() => setPeriod(isWeek ? 'month' : 'week')}
          />
          <IconButton
            variant="header"
            size={18}
            icon="chevron-forward"
            label={t(`${period}.next`)}
            onPress={() => movePeriods(1)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
