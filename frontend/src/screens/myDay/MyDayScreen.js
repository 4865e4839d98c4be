import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListSkeleton, Screen } from '../../components';
import { getMyDay } from '../../domain/myDay';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import SyncedList from '../shared/SyncedList';
import MyDayCard from './MyDayCard';
import MyDayEmptyState from './MyDayEmptyState';
import MyDayHeader from './MyDayHeader';
import MyDayListHeader from './MyDayListHeader';
import { useTapGuard } from './useTapGuard';

// Part of a business would rank people wrongly, so nothing is listed until the first sync completes.
const LOADING_CONTENT = { rows: [], cardCount: 0, doneCount: 0, agendaItems: [] };

export default function MyDayScreen() {
  const { t } = useTranslation('myDay');
  const records = useRecords();
  const today = useToday();
  const hasCompletedFirstSync = useSyncStatus((status) => status.hasCompletedFirstSync);
  const guardTap = useTapGuard();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [expandedReasons, setExpandedReasons] = useState([]);
  const { rows, cardCount, doneCount, agendaItems } = hasCompletedFirstSync
    ? getMyDay(records, today, expandedReasons)
    : LOADING_CONTENT;

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.type === 'card') {
        return <MyDayCard card={row} guardTap={guardTap} />;
      }
      const label = t('showAll', { cardCount: row.cardCount });
      return (
        <Button
          variant="text"
          icon="chevron-down"
          label={label}
          accessibilityLabel={joinDetails([label, t(`reasons.${row.reason}`)])}
          onPress={() => setExpandedReasons((reasons) => [...reasons, row.reason])}
        />
      );
    },
    [guardTap, t],
  );

  return (
    <Screen>
      <MyDayHeader isLoading={!hasCompletedFirstSync} />
      <SyncedList
        ref={listRef}
        hasCardGap
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        header={<MyDayListHeader cardCount={cardCount} doneCount={doneCount} agendaItems={agendaItems} />}
        skeleton={<ListSkeleton variant="cards" rowCount={5} />}
        emptyState={<MyDayEmptyState doneCount={doneCount} hasAgendaItems={agendaItems.length > 0} />}
      />
    </Screen>
  );
}
