import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, NoResultsState, Screen, ScreenHeader, SearchField } from '../../components';
import { spacing } from '../../constants/theme';
import { getSaleOwedAmount } from '../../domain/balances';
import { getRecord } from '../../domain/records';
import { groupSalesByDate, searchSales } from '../../domain/sales';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';
import MonthSelector from '../shared/MonthSelector';
import SectionedList from '../shared/SectionedList';
import MonthSummary from './MonthSummary';
import SaleRow from './SaleRow';

/** Route params: `month`, which defaults to the current one. */
export default function SalesScreen({ navigation, route }) {
  const { t } = useTranslation('sales');
  const { formatDay, formatMonthName } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');

  const month = route.params?.month ?? getMonth(today);
  const monthName = formatMonthName(month);
  const isSearching = query.trim() !== '';
  const days = groupSalesByDate(searchSales(records, { month, query }));
  const addAction = {
    icon: 'add',
    label: t('form.newTitle'),
    onPress: () => navigation.navigate('SaleForm'),
  };
  const scrollToTop = () => listRef.current.scrollToOffset({ offset: 0, animated: false });

  function handleMonthChange(nextMonth) {
    navigation.setParams({ month: nextMonth });
    scrollToTop();
  }

  function handleQueryChange(text) {
    setQuery(text);
    scrollToTop();
  }

  const emptyState = isSearching ? (
    <NoResultsState message={t('list.noResultsMessage', { month: monthName })} />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('list.emptyTitle', { month: monthName })}
      message={t('list.emptyMessage')}
      action={addAction}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('list.title')} onBack={navigation.goBack} actions={[addAction]}>
        <MonthSelector month={month} onChange={handleMonthChange} style={styles.monthSelector} />
        <SearchField value={query} onChange={handleQueryChange} placeholder={t('list.search')} />
      </ScreenHeader>
      <SectionedList
        ref={listRef}
        sections={days.map(({ date, sales }) => ({ label: formatDay(date), items: sales }))}
        getItemKey={(sale) => sale.id}
        renderItem={(sale) => (
          <SaleRow
            sale={sale}
            contact={getRecord(records, 'contact', sale.contactId)}
            owedAmount={getSaleOwedAmount(records, sale)}
          />
        )}
        keyboardDismissMode="on-drag"
        header={!isSearching && <MonthSummary month={month} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets extend into the gaps around the row.
  monthSelector: { alignSelf: 'center', minWidth: 260, marginVertical: -spacing.cardGap },
});
