import DayCell from './DayCell';
import WeekRow from './WeekRow';

export default function WeekStrip({ selectedDate, markedDates, firstWeekdayIndex, onSelect }) {
  return (
    <WeekRow
      date={selectedDate}
      firstWeekdayIndex={firstWeekdayIndex}
      renderDay={(date) => (
        <DayCell
          hasWeekday
          date={date}
          isSelected={date === selectedDate}
          isMarked={markedDates.has(date)}
          onSelect={onSelect}
        />
      )}
    />
  );
}
