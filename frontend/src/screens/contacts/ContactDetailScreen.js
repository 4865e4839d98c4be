import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  HeaderTile,
  HeaderTileRow,
  ListSkeleton,
  Screen,
  StatTile,
  TileRow,
} from '../../components';
import { spacing } from '../../constants/theme';
import { getRecord } from '../../domain/records';
import { groupTimelineByMonth, listTimeline } from '../../domain/timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import DeletedRecordScreen from '../shared/DeletedRecordScreen';
import EditedBy from '../shared/EditedBy';
import SectionedList from '../shared/SectionedList';
import { useIsTallWindow } from '../shared/useIsTallWindow';
import ContactFigures from './ContactFigures';
import ContactHeader from './ContactHeader';
import ContactMenu from './ContactMenu';
import ContactOverview from './ContactOverview';
import TimelineRow from './timeline/TimelineRow';

/** Route params: `id`. */
export default function ContactDetailScreen({ route }) {
  const { t } = useTranslation('contacts');
  const { formatMonth } = useFormatters();
  const isTallWindow = useIsTallWindow();
  const records = useRecords();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const contact = getRecord(records, 'contact', route.params.id);

  if (!contact) {
    return <DeletedRecordScreen title={t('common:deletedContact')} />;
  }

  const months = groupTimelineByMonth(listTimeline(records, contact.id));
  return (
    <Screen>
      <ContactHeader contact={contact} onOpenMenu={() => setIsMenuVisible(true)}>
        {isTallWindow && (
          <HeaderTileRow>
            <ContactFigures as={HeaderTile} contact={contact} />
          </HeaderTileRow>
        )}
      </ContactHeader>
      <SectionedList
        sections={months.map(({ month, entries }) => ({ label: formatMonth(month), items: entries }))}
        getItemKey={(entry) => `${entry.entity}:${entry.record.id}`}
        renderItem={(entry) => <TimelineRow {...entry} />}
        header={
          <ContactOverview contact={contact}>
            {!isTallWindow && (
              <TileRow>
                <ContactFigures as={StatTile} contact={contact} />
              </TileRow>
            )}
          </ContactOverview>
        }
        skeleton={<ListSkeleton leading="tile" rowCount={3} style={styles.timelinePlaceholder} />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyMessage')}
            style={styles.timelinePlaceholder}
          />
        }
        ListFooterComponent={<EditedBy record={contact} />}
      />
      <ContactMenu isVisible={isMenuVisible} contact={contact} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  timelinePlaceholder: { marginTop: spacing.cardGap },
});
