import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import TileRow from './TileRow';

/** A wrapping row of HeaderTiles. */
export default function HeaderTileRow({ children }) {
  return <TileRow style={styles.row}>{children}</TileRow>;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
