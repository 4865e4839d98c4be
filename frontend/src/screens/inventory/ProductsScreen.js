import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  HeaderTile,
  HeaderTileRow,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SearchField,
  StatTile,
  TileRow,
} from '../../components';
import { spacing } from '../../constants/theme';
import { listInventory } from '../../domain/inventory';
import { listRecords } from '../../domain/records';
import { listProductsToOrder } from '../../domain/toOrder';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SyncedList from '../shared/SyncedList';
import { useIsTallWindow } from '../shared/useIsTallWindow';
import ArchivedProductCard from './ArchivedProductCard';
import InventoryTotals from './InventoryTotals';
import OrderCard from './OrderCard';
import ProductCard from './ProductCard';
import ProductFilter from './ProductFilter';
import ProductsEmptyState from './ProductsEmptyState';
import ShareOrderFooter from './ShareOrderFooter';

/** Route params: `filter`, one of 'all', 'expiring', 'toOrder' and 'archived'. */
export default function ProductsScreen({ navigation, route }) {
  const { t } = useTranslation('inventory');
  const records = useRecords();
  const today = useToday();
  const isTallWindow = useIsTallWindow();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');

  const filter = route.params?.filter ?? 'all';
  const isOrderList = filter === 'toOrder';
  const items = isOrderList
    ? listProductsToOrder(records, today, { query })
    : listInventory(records, today, { query, filter });
  const hasProducts = listRecords(records, 'product').length > 0;
  // A search hides the totals, which leaves room for its results above the keyboard.
  const shouldShowTotals = hasProducts && query === '';
  const addAction = {
    icon: 'add',
    label: t('productForm.newTitle'),
    onPress: () => navigation.navigate('ProductForm'),
  };

  function handleQueryChange(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }) {
    if (isOrderList) {
      return <OrderCard {...item} />;
    }
    return filter === 'archived' ? <ArchivedProductCard stock={item} /> : <ProductCard stock={item} />;
  }

  const listHeader = (
    <>
      {shouldShowTotals && !isTallWindow && (
        <TileRow style={styles.totals}>
          <InventoryTotals as={StatTile} />
        </TileRow>
      )}
      <ProductFilter value={filter} onChange={(value) => navigation.setParams({ filter: value })} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} actions={[addAction]}>
        <SearchField
          value={query}
          onChange={handleQueryChange}
          placeholder={t('common:productPicker.search')}
        />
        {shouldShowTotals && isTallWindow && (
          <HeaderTileRow>
            <InventoryTotals as={HeaderTile} />
          </HeaderTileRow>
        )}
      </ScreenHeader>
      <SyncedList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.product.id}
        renderItem={renderItem}
        hasCardGap
        keyboardDismissMode="on-drag"
        header={hasProducts && listHeader}
        skeleton={<ListSkeleton variant="cards" leading="tile" />}
        emptyState={<ProductsEmptyState query={query} filter={filter} />}
      />
      {isOrderList && items.length > 0 && <ShareOrderFooter items={items} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: spacing.cardGap },
});
