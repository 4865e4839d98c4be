import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../components';
import { spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** A small spreadsheet that shows what a file of `kind` looks like. */
export default function ExampleSheet({ kind }) {
  const { t } = useTranslation('importExport');
  const styles = useThemedStyles(createStyles);
  const [headers, ...rows] = t(`kinds.${kind}.example`)
    .split('\n')
    .map((line) => line.split('|'));

  return (
    <Card
      accessible
      aria-label={t('file.exampleLabel', { headers: headers.join(', ') })}
      isPadded={false}
      style={styles.sheet}
    >
      {headers.map((header, columnIndex) => (
        <View key={header} style={[styles.column, columnIndex > 0 && styles.dividedColumn]}>
          <AppText
            variant="captionStrong"
            color="primaryText"
            numberOfLines={1}
            style={[styles.cell, styles.header]}
          >
            {header}
          </AppText>
          {rows.map((cells) => (
            <View key={cells.join()} style={styles.dividedRow}>
              <AppText variant="caption" numberOfLines={1} style={styles.cell}>
                {cells[columnIndex]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: { flexDirection: 'row' },
    column: { flexGrow: 1, flexShrink: 1 },
    dividedColumn: { borderLeftWidth: 1, borderColor: colors.divider },
    dividedRow: { borderTopWidth: 1, borderColor: colors.divider },
    cell: { paddingVertical: spacing.md, paddingStart: spacing.md },
    header: { backgroundColor: colors.primaryTint },
  });
