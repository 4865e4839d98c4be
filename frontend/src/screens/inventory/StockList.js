import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ListSkeleton } from '../../components';
import { spacing } from '../../constants/theme';
import { groupTimelineByMonth } from '../../domain/timeline';
import { useFormatters } from '../../hooks/useFormatters';
import SectionedList from '../shared/SectionedList';
import LotMenu from './LotMenu';
import LotRow from './LotRow';
import MovementRow from './MovementRow';

const EMPTY_LOTS_TOGGLE = { key: 'emptyLotsToggle' };

/** A product's lots, then its history by month. Other props go to SectionedList. */
export default function StockList({ stock: { lots, history }, ...listProps }) {
  const { t } = useTranslation('inventory');
  const { formatMonth } = useFormatters();
  const [shouldShowEmptyLots, setShouldShowEmptyLots] = useState(false);
  // `lotId` outlives `isVisible`, because the menu runs its action after it has closed.
  const [menu, setMenu] = useState({ lotId: null, isVisible: false });
  const openLotMenu = useCallback((lotId) => setMenu({ lotId, isVisible: true }), []);
  const menuLotStatus = lots.find((status) => status.lot.id === menu.lotId);

  const lotItems = lots.map((lotStatus) => ({ key: lotStatus.lot.id, lotStatus }));
  const emptyLotItems = lotItems.filter((item) => item.lotStatus.remainingCount === 0);
  const lotSection = {
    label: t('lot.heading'),
    items: [
      ...lotItems.filter((item) => item.lotStatus.remainingCount > 0),
      ...(shouldShowEmptyLots ? emptyLotItems : []),
      ...(emptyLotItems.length > 0 ? [EMPTY_LOTS_TOGGLE] : []),
    ],
  };
  const historySections = groupTimelineByMonth(history).map(({ month, entries }) => ({
    label: t('history.heading', { month: formatMonth(month) }),
    items: entries.map((movement) => ({ key: `${movement.entity}:${movement.record.id}`, movement })),
  }));

  function renderItem({ lotStatus, movement }) {
    if (lotStatus) {
      return <LotRow lotStatus={lotStatus} onOpenMenu={openLotMenu} />;
    }
    if (movement) {
      return <MovementRow {...movement} onOpenLotMenu={openLotMenu} />;
    }
    return (
      <Button
        variant="text"
        label={shouldShowEmptyLots ? t('lot.hideEmpty') : t('lot.showEmpty', { count: emptyLotItems.length })}
        onPress={() => setShouldShowEmptyLots(!shouldShowEmptyLots)}
      />
    );
  }

  return (
    <>
      <SectionedList
        {...listProps}
        sections={lots.length > 0 ? [lotSection, ...historySections] : historySections}
        getItemKey={(item) => item.key}
        renderItem={renderItem}
        skeleton={<ListSkeleton leading="tile" rowCount={3} style={styles.placeholder} />}
        emptyState={
          <EmptyState
            icon="layers-outline"
            title={t('detail.emptyTitle')}
            message={t('detail.emptyMessage')}
            style={styles.placeholder}
          />
        }
      />
      {menuLotStatus && (
        <LotMenu
          isVisible={menu.isVisible}
          lotStatus={menuLotStatus}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginTop: spacing.cardGap },
});
