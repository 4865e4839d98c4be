import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

/**
 * A row for a RowGroup that acts as one switch. Other props (`leading`, `isDisabled`) go to ListRow.
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 */
export default function SwitchRow({ label, value, onChange, hint, error, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={error || hint}
      title={label}
      subtitle={error || hint}
      subtitleColor={error ? 'error' : 'textSecondary'}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
