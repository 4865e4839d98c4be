import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** A wrapping row of StatTiles, MenuTiles or ActionTiles. */
export default function TileRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
