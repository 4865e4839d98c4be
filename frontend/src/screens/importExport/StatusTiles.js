import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { ROW_STATUSES } from '../../domain/import/importPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { APPEARANCE_BY_STATUS } from './tileAppearance';

/** The number of rows with each status. Pressing a tile lists its rows. */
export default function StatusTiles({ outcomesByStatus, selectedStatus, onSelect }) {
  const { t } = useTranslation('importExport');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const statuses = ROW_STATUSES.filter(
    (status) => status !== 'updated' || outcomesByStatus.updated.length > 0,
  );

  function renderTile(status) {
    const { tone } = APPEARANCE_BY_STATUS[status];
    const rowCount = outcomesByStatus[status].length;
    const label = t(`statuses.${status}`, { count: rowCount });
    const isSelected = status === selectedStatus;
    return (
      <Card
        key={status}
        role="radio"
        aria-label={`${label}, ${formatNumber(rowCount)}`}
        aria-checked={isSelected}
        onPress={() => onSelect(status)}
        style={[styles.tile, { borderColor: isSelected ? colors[tone] : colors.surface }]}
      >
        <AppText
          variant="figure"
          color={rowCount > 0 ? tone : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatNumber(rowCount)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </Card>
    );
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {statuses.map(renderTile)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
});
