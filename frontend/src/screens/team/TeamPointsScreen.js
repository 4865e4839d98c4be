import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GroupedRow, Screen, ScreenFooter, ScreenHeader, SearchField } from '../../components';
import { spacing } from '../../constants/theme';
import { searchContacts } from '../../domain/contactSearch';
import { useRecords } from '../../hooks/useRecords';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import MonthSelector from '../shared/MonthSelector';
import SyncedList from '../shared/SyncedList';
import { useMonthParam } from '../shared/useMonthParam';
import { createPointsDraftStore } from './pointsDraftStore';
import PointsRow from './PointsRow';
import SavePointsButton from './SavePointsButton';
import TeamEmptyState from './TeamEmptyState';

const renderScrollView = (scrollViewProps) => <KeyboardAwareScrollView {...scrollViewProps} />;

/** Route params: `month`, which defaults to the current one. */
export default function TeamPointsScreen({ navigation }) {
  const { t } = useTranslation('team');
  const styles = useThemedStyles(createStyles);
  const records = useRecords();
  const listRef = useRef(null);
  const [month, setMonth] = useMonthParam();
  const [draftStore] = useState(createPointsDraftStore);
  const [query, setQuery] = useState('');
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrollTarget, setScrollTarget] = useState(null);
  const partners = searchContacts(records, { query, type: 'partner' });

  // The index refers to the unfiltered list, so the scroll waits for the render that clears `query`.
  useEffect(() => {
    if (scrollTarget) {
      listRef.current.scrollToIndex(scrollTarget);
    }
  }, [scrollTarget]);

  function showDraft(draft) {
    const index = searchContacts(records, { type: 'partner' }).findIndex(({ id }) => id === draft.contactId);
    setQuery('');
    setMonth(draft.month);
    setScrollTarget({ index });
    draftStore.getState().setFocusTarget(draft.contactId);
  }

  function renderRow({ item: contact, index }) {
    const nextContact = partners[index + 1];
    return (
      <GroupedRow isFirst={index === 0} isLast={!nextContact}>
        <PointsRow draftStore={draftStore} contact={contact} month={month} nextContactId={nextContact?.id} />
      </GroupedRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('teamPoints.title')} onClose={navigation.goBack}>
        <MonthSelector month={month} onChange={setMonth} />
      </ScreenHeader>
      <SyncedList
        ref={listRef}
        data={partners}
        keyExtractor={(contact) => contact.id}
        renderItem={renderRow}
        renderScrollComponent={renderScrollView}
        bottomOffset={footerHeight + spacing.xl}
        automaticallyAdjustKeyboardInsets={false}
        contentContainerStyle={styles.content}
        header={
          <SearchField
            variant="surface"
            value={query}
            onChange={setQuery}
            placeholder={t('teamPoints.search')}
            style={styles.search}
          />
        }
        emptyState={<TeamEmptyState isSearching={query.trim() !== ''} />}
      />
      <ScreenFooter onHeightChange={setFooterHeight}>
        <SavePointsButton draftStore={draftStore} onInvalidDraft={showDraft} />
      </ScreenFooter>
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    content: { paddingBottom: spacing.lg },
    search: { marginBottom: spacing.cardGap, backgroundColor: colors.surface },
  });
