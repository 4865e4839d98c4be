import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** The gap between two cards of a virtualized list. */
export default function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
});
