import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import PressableOpacity from './PressableOpacity';

/** The layout of GroupLabel and SectionHeader: the heading in `children`, then `detail` or `action`. */
export default function HeadingRow({ detail, action, style, children }) {
  return (
    <View style={[styles.row, action && styles.rowWithAction, style]}>
      <View style={styles.heading}>{children}</View>
      {detail ? (
        <AppText variant="label" color="textSecondary" align="right" style={styles.trailing}>
          {detail}
        </AppText>
      ) : null}
      {action && (
        <PressableOpacity onPress={action.onPress} style={[styles.trailing, styles.action]}>
          <AppText variant="labelStrong" color="primaryText" align="right">
            {action.label}
          </AppText>
        </PressableOpacity>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.xs,
  },
  // The action's 48 dp target extends into the gaps around the row, so both forms take the same space.
  rowWithAction: { marginVertical: -spacing.sm },
  heading: { flex: 1 },
  trailing: { maxWidth: '60%' },
  action: { paddingVertical: spacing.sm },
});
