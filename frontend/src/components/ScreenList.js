import { FlashList } from '@shopify/flash-list';

import { useScreenScrollProps } from '../hooks/useScreenScrollProps';
import CardSeparator from './CardSeparator';

// FlashList anchors the first visible item by default, which would hide an item inserted above it.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A screen's virtualized list, with gutters and the bottom inset. Other props and `ref` go to FlashList.
 * @param {() => Promise} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.hasCardGap] Separates the items by the gap between cards.
 */
export default function ScreenList({ onRefresh, hasCardGap = false, contentContainerStyle, ...listProps }) {
  const scrollProps = useScreenScrollProps({ onRefresh, contentContainerStyle });
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ItemSeparatorComponent={hasCardGap ? CardSeparator : undefined}
      automaticallyAdjustKeyboardInsets
      {...scrollProps}
      {...listProps}
    />
  );
}
