import { StyleSheet } from 'react-native';

import AppText from './AppText';
import HeadingRow from './HeadingRow';

/**
 * The small uppercase heading above a group of rows.
 * @param {string} props.label
 * @param {string} [props.detail] Secondary text at the end.
 * @param {{label: string, onPress: Function}} [props.action]
 */
export default function GroupLabel({ label, ...rowProps }) {
  return (
    <HeadingRow {...rowProps}>
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </HeadingRow>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
