import { StyleSheet, View } from 'react-native';

import { AppText, EmptyState, IconTile } from '../../components';
import { spacing } from '../../constants/theme';
import { useIsTallWindow } from '../shared/useIsTallWindow';

/** The result of an import. Above counts in a short window it is one row, which leaves room for them. */
export default function SummaryHeading({ icon, tone, title, message, isAboveCounts }) {
  const isTallWindow = useIsTallWindow();

  if (isTallWindow || !isAboveCounts) {
    return <EmptyState icon={icon} tone={tone} title={title} message={message} style={styles.centered} />;
  }
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
