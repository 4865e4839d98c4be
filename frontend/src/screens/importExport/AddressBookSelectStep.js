import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  GroupLabel,
  NoResultsState,
  ScreenFooter,
  ScreenList,
  SearchField,
} from '../../components';
import { spacing } from '../../constants/theme';
import { createSearchMatcher } from '../../utils/searchText';
import AddressBookRow from './AddressBookRow';
import ContactTypeField from './ContactTypeField';
import StepScreen from './StepScreen';

/** `addressBook` comes from useAddressBook, and `selection` from useSelection. `onContinue` gets the selected rows. */
export default function AddressBookSelectStep({
  flow,
  addressBook,
  rows,
  selection,
  fileAction,
  contactType,
  onContactTypeChange,
  onContinue,
}) {
  const { selectedKeys, setSelected } = selection;
  const { t } = useTranslation('importExport');
  const [query, setQuery] = useState('');
  const visibleRows = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return rows.filter(({ searchText }) => matchesQuery(searchText));
  }, [rows, query]);
  const visibleIds = visibleRows.map(({ entryId }) => entryId);
  const isEveryRowSelected = visibleIds.every((id) => selectedKeys.has(id));
  const selectedRows = rows.filter(({ entryId }) => selectedKeys.has(entryId));
  const hasRows = rows.length > 0;
  const hasSelection = selectedRows.length > 0;

  const renderItem = ({ item, index }) => (
    <AddressBookRow
      row={item}
      isSelected={selectedKeys.has(item.entryId)}
      isFirst={index === 0}
      isLast={index === visibleRows.length - 1}
      setSelected={setSelected}
    />
  );

  const header = (
    <View style={styles.header}>
      {addressBook.status === 'limited' && (
        <Banner
          tone="blue"
          icon="lock-open-outline"
          text={t('addressBook.limited')}
          actionLabel={t('addressBook.shareMore')}
          onPress={addressBook.extendLimitedAccess}
        />
      )}
      {hasRows && query === '' && (
        <ContactTypeField label={t('contactTypeLabel')} value={contactType} onChange={onContactTypeChange} />
      )}
      {visibleRows.length > 0 && (
        <GroupLabel
          label={t('addressBook.entryCount', { count: visibleRows.length })}
          action={{
            label: t(isEveryRowSelected ? 'selectNone' : 'selectAll'),
            onPress: () => setSelected(visibleIds, !isEveryRowSelected),
          }}
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('addressBook.empty.title')}
      message={t('addressBook.empty.message')}
      action={fileAction}
    />
  );

  return (
    <StepScreen
      flow={flow}
      step="select"
      headerContent={
        hasRows && <SearchField value={query} onChange={setQuery} placeholder={t('addressBook.search')} />
      }
    >
      <ScreenList
        data={visibleRows}
        renderItem={renderItem}
        keyExtractor={({ entryId }) => entryId}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={hasRows ? <NoResultsState /> : emptyState}
      />
      {hasRows && (
        <ScreenFooter>
          <Button
            label={
              hasSelection ? t('addressBook.continueWith', { count: selectedRows.length }) : t('continue')
            }
            isDisabled={!hasSelection}
            onPress={() => onContinue(selectedRows)}
          />
        </ScreenFooter>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
});
