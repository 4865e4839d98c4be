import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import Chip from './Chip';

/**
 * A single choice among `options`, or a row of the Chips passed as children.
 * @param {{value: *, label: string, icon?: string}[]} [props.options]
 * @param {(value: *) => void} [props.onChange]
 * @param {string} [props.label] The accessible name of the group.
 * @param {boolean} [props.isScrollable] One line that scrolls through the parent's gutters, in place of wrapping.
 */
export default function ChipGroup({
  options,
  value,
  onChange,
  label,
  isScrollable = false,
  style,
  children,
}) {
  const chips = (
    <View
      role={options ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.row, isScrollable ? styles.singleLine : [styles.wrapped, style]]}
    >
      {options?.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  singleLine: { paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
});
