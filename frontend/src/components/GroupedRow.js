import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Divider from './Divider';

/**
 * Wraps one item of a virtualized list, so that consecutive items look like a RowGroup.
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 * @param {'none'|'text'|'leading'} [props.dividerInset]
 */
export default function GroupedRow({ isFirst, isLast, dividerInset = 'leading', children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider inset={dividerInset} />}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    row: { overflow: 'hidden', backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      boxShadow: shadows.cardBottom,
    },
  });
