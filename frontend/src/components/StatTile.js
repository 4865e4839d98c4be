import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useTileFlexStyle } from '../hooks/useTileFlexStyle';
import AppText from './AppText';
import Card from './Card';

/**
 * A figure above its label, for a TileRow.
 * @param {string} props.value The formatted figure.
 * @param {string} props.label
 * @param {string} [props.valueColor] A palette key.
 */
export default function StatTile({ value, label, valueColor = 'text', onPress }) {
  const flexStyle = useTileFlexStyle(value, 'section');
  return (
    <Card accessible aria-label={`${label}, ${value}`} onPress={onPress} style={[styles.tile, flexStyle]}>
      <AppText variant="section" color={valueColor} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
