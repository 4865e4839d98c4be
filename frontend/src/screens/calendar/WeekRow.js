import { StyleSheet, View } from 'react-native';

import { listWeekDates } from '../../utils/weeks';

/** Seven equal columns, with `renderDay(date)` for each day of the week that contains `date`. */
export default function WeekRow({ date, firstWeekdayIndex, renderDay }) {
  return (
    <View style={styles.row}>
      {listWeekDates(date, firstWeekdayIndex).map((weekDate) => (
        <View key={weekDate} style={styles.column}>
          {renderDay(weekDate)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
