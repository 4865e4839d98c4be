import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconTile, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { preventLineBreaks } from '../../utils/text';
import SyncStateAction from './SyncStateAction';
import { useSyncSummary } from './useSyncSummary';

/** The sync state, the time of the last sync, and the state's action. */
export default function SyncStateCard() {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const { state, icon, tone, title, detail } = useSyncSummary({ isImmediate: true });
  const lastSyncText =
    lastSyncAt && t('lastSync', { dateTime: preventLineBreaks(formatDateTime(lastSyncAt)) });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={lastSyncText || detail || t('neverSynced')}
        style={styles.heading}
      />
      <AppText color="textSecondary">{t(`states.${state}.message`)}</AppText>
      <SyncStateAction state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
