import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Divider from './Divider';

/**
 * Wraps one item of a virtualized list, so that consecutive items look like a RowGroup.
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 * @param {'none'|'text'|'leading'|number} [props.dividerInset]
 */
export default function GroupedRow({ isFirst, isLast, dividerInset = 'leading', children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && (
        <View style={styles.divider}>
          <Divider inset={dividerInset} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    row: { overflow: 'hidden', backgroundColor: colors.surface },
    // Outside the layout, because FlashList ignores a height change of 1 dp in a recycled row.
    divider: { position: 'absolute', start: 0, end: 0, bottom: 0 },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      boxShadow: shadows.cardBottom,
    },
  });
