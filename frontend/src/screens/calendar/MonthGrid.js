import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getMonth } from '../../utils/dates';
import DayCell from './DayCell';
import WeekdayLabel from './WeekdayLabel';
import WeekRow from './WeekRow';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function GridDay({ date, marking = {}, onPress }) {
  return (
    <DayCell
      date={date.dateString}
      isSelected={Boolean(marking.selected)}
      isMarked={marking.marked}
      onSelect={() => onPress(date)}
    />
  );
}

function GridHeader({ current, firstDay }) {
  return (
    <WeekRow date={current} firstWeekdayIndex={firstDay} renderDay={(date) => <WeekdayLabel date={date} />} />
  );
}

/**
 * The month of `selectedDate`. Our own day and header components draw all text, so the library needs no locale.
 * It reads `current` only on mount, hence the key.
 */
export default function MonthGrid({ selectedDate, markedDates, firstWeekdayIndex, onSelect }) {
  const markings = Object.fromEntries(Array.from(markedDates, (date) => [date, { marked: true }]));
  markings[selectedDate] = { ...markings[selectedDate], selected: true };

  return (
    <Calendar
      key={getMonth(selectedDate)}
      current={selectedDate}
      firstDay={firstWeekdayIndex}
      hideExtraDays
      markedDates={markings}
      dayComponent={GridDay}
      customHeader={GridHeader}
      onDayPress={(day) => onSelect(day.dateString)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
