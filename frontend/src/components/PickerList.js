import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';
import Icon from './Icon';
import ListRow from './ListRow';
import NoResultsState from './NoResultsState';
import SearchField from './SearchField';

/** The content of a PickerSheet. It owns the query, so the search is empty each time the sheet opens. */
export default function PickerList({
  searchItems,
  getRowProps,
  selectedId,
  onSelect,
  searchPlaceholder,
  emptyState,
  createLabel,
  onCreate,
}) {
  const { t } = useTranslation('components');
  const [query, setQuery] = useState('');
  const items = searchItems(query);
  const isEmpty = query === '' && items.length === 0;

  function renderItem({ item }) {
    const isSelected = item.id === selectedId;
    return (
      <ListRow
        {...getRowProps(item)}
        aria-selected={isSelected}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primaryText" />}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <View style={styles.container}>
      {!isEmpty && (
        <SearchField
          variant="surface"
          value={query}
          onChange={setQuery}
          placeholder={searchPlaceholder}
          style={styles.inset}
        />
      )}
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          isEmpty ? <EmptyState title={t('emptyTitle')} {...emptyState} /> : <NoResultsState />
        }
      />
      {createLabel && (
        <Button
          variant="dashed"
          icon="add"
          label={createLabel}
          onPress={() => onCreate(query.trim())}
          style={styles.inset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  inset: { marginHorizontal: spacing.gutter },
});
