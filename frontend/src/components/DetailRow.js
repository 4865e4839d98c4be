import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';

/**
 * A label and its value on one line of a padded Card.
 * @param {string} props.label
 * @param {string} props.value
 * @param {string} [props.valueColor] A palette key.
 */
export default function DetailRow({ label, value, valueColor = 'text' }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="labelStrong" color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 5 },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
