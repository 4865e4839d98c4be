import { StyleSheet, View } from 'react-native';

import { ProgressRing, SkeletonBlock } from '../../components';
import { spacing } from '../../constants/theme';
import MonthSelector from '../shared/MonthSelector';
import GoalPoints from './GoalPoints';
import GoalRing from './GoalRing';

/** The content of the Dashboard's header. `progress` is the GoalProgress of `month`. */
export default function GoalSummary({ progress, month, onMonthChange, isLoading }) {
  return (
    <View style={styles.row}>
      {isLoading ? <ProgressRing progress={0} /> : <GoalRing progress={progress} />}
      <View style={styles.figures}>
        <MonthSelector isCompact month={month} onChange={onMonthChange} style={styles.monthSelector} />
        {isLoading ? (
          <View style={styles.skeleton}>
            <SkeletonBlock color="headerTrack" width="60%" height={26} />
            <SkeletonBlock color="headerTrack" width="85%" />
          </View>
        ) : (
          <GoalPoints progress={progress} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: -spacing.xs },
  figures: { flex: 1 },
  // The arrows' touch targets extend past the column, so that the left icon lines up with the figures.
  monthSelector: { marginHorizontal: -spacing.lg },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs },
});
