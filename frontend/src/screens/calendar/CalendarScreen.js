import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Screen, ScreenHeader, SectionHeader } from '../../components';
import { spacing } from '../../constants/theme';
import { getAgenda } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';
import SyncedList from '../shared/SyncedList';
import AddAgendaItemSheet from './AddAgendaItemSheet';
import AgendaRow from './AgendaRow';
import AgendaSkeleton from './AgendaSkeleton';
import DaySelector from './DaySelector';

/** Route params: `date`, which defaults to today. */
export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatFullDate, formatMonth } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);

  const selectedDate = route.params?.date ?? today;
  const isToday = selectedDate === today;
  const { items, openCount, doneCount } = getAgenda(records, selectedDate, today);
  const totalCount = openCount + doneCount;

  const selectDate = (date) => navigation.setParams({ date });
  const addAction = { icon: 'add', label: t('add'), onPress: () => setIsAddSheetVisible(true) };

  return (
    <Screen>
      <ScreenHeader
        title={capitalizeText(formatMonth(getMonth(selectedDate)))}
        onBack={navigation.goBack}
        actions={[addAction]}
        style={styles.header}
      >
        <DaySelector
          selectedDate={selectedDate}
          onSelect={selectDate}
          onSelectToday={() => selectDate(undefined)}
        />
      </ScreenHeader>
      <SyncedList
        hasCardGap
        data={items}
        keyExtractor={(item) => item.record.id}
        renderItem={({ item }) => <AgendaRow item={item} selectedDate={selectedDate} />}
        header={
          <SectionHeader
            title={isToday ? t('common:today') : formatFullDate(selectedDate)}
            detail={totalCount > 0 && t('progress', { doneCount, totalCount })}
            style={styles.sectionHeader}
          />
        }
        skeleton={<AgendaSkeleton />}
        emptyState={
          <EmptyState
            icon="calendar-clear-outline"
            tone="blue"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ ...addAction, label: t('emptyAction') }}
          />
        }
      />
      <AddAgendaItemSheet
        isVisible={isAddSheetVisible}
        date={selectedDate}
        onClose={() => setIsAddSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  sectionHeader: { marginBottom: spacing.sm },
});
