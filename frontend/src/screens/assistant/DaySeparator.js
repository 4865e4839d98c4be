import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useThemedStyles } from '../../hooks/useThemedStyles';

export default function DaySeparator({ date }) {
  const { formatDay } = useFormatters();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText role="heading" variant="caption" color="textSecondary">
        {formatDay(date)}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
    line: { flex: 1, height: 1, backgroundColor: colors.divider },
  });
