import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weakMapMemoize } from 'reselect';

import { spacing } from '../constants/theme';
import { createSearchMatcher, normalizeSearchText } from '../utils/searchText';
import Button from './Button';
import EmptyState from './EmptyState';
import Icon from './Icon';
import ListRow from './ListRow';
import NoResultsState from './NoResultsState';
import SearchField from './SearchField';

const getSearchText = weakMapMemoize((option) =>
  normalizeSearchText(`${option.label} ${option.subtitle ?? ''}`),
);

function filterOptions(options, query) {
  const isMatch = createSearchMatcher(query);
  return options.filter((option) => isMatch(getSearchText(option)));
}

/** The content of a PickerSheet. It owns the query, so the search is empty each time the sheet opens. */
export default function PickerList({
  options,
  value,
  onSelect,
  renderLeading,
  searchPlaceholder,
  emptyState,
  createLabel,
  onCreate,
}) {
  const { t } = useTranslation('components');
  const [query, setQuery] = useState('');

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <ListRow
        aria-selected={isSelected}
        leading={renderLeading?.(option)}
        title={option.label}
        subtitle={option.subtitle}
        trailing={
          isSelected ? <Icon name="checkmark-circle" size={24} color="primaryText" /> : option.trailing
        }
        isDisabled={option.isDisabled}
        onPress={() => onSelect(option)}
      />
    );
  }

  return (
    <View style={styles.container}>
      {options.length > 0 && (
        <SearchField
          variant="surface"
          value={query}
          onChange={setQuery}
          placeholder={searchPlaceholder}
          style={styles.inset}
        />
      )}
      <FlashList
        data={filterOptions(options, query)}
        renderItem={renderOption}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          options.length > 0 ? <NoResultsState /> : <EmptyState title={t('emptyTitle')} {...emptyState} />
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
