import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResultsState, Screen, ScreenHeader, SearchField } from '../../components';
import { getSaleOwedAmount } from '../../domain/balances';
import { getRecord } from '../../domain/records';
import { groupSalesByDate, searchSales } from '../../domain/sales';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import MonthSelector from '../shared/MonthSelector';
import SectionedList from '../shared/SectionedList';
import { useMonthParam } from '../shared/useMonthParam';
import MonthSummary from './MonthSummary';
import SaleRow from './SaleRow';

/** Route params: `month`, which defaults to the current one. */
export default function SalesScreen({ navigation }) {
  const { t } = useTranslation('sales');
  const { formatDay, formatMonthName } = useFormatters();
  const records = useRecords();
  const [month, setMonth] = useMonthParam();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');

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
    setMonth(nextMonth);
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
        <MonthSelector month={month} onChange={handleMonthChange} />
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
