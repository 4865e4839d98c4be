import { useEffect, useEffectEvent, useRef } from 'react';

const VISIBILITY_MARGIN = 48;

/**
 * Scrolls a FlashList of `rows` to a new last row, and again when that row or the viewport is resized while
 * the row's top is visible. The target is that top, so a card that is taller than the viewport shows its start.
 *
 * No scroll is animated: an animated `scrollToIndex` first jumps back to its start offset, which can cancel an
 * overlapping scroll and leave a fast reply out of view.
 */
export function useLastRowScroll(rows) {
  const listRef = useRef(null);
  const isRowTopVisibleRef = useRef(true);
  const lastIndex = rows.length - 1;
  const lastKey = rows[lastIndex].key;

  const scrollToLastRow = useEffectEvent(() =>
    listRef.current.scrollToIndex({ index: lastIndex, animated: false }),
  );

  useEffect(() => {
    // The native list has the new row's height only on the next frame.
    const frameId = requestAnimationFrame(() => scrollToLastRow());
    return () => cancelAnimationFrame(frameId);
  }, [lastKey]);

  function getLastRowOffset() {
    const list = listRef.current;
    return list.getFirstItemOffset() + (list.getLayout(lastIndex)?.y ?? 0);
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const rowTop = getLastRowOffset() - contentOffset.y;
    isRowTopVisibleRef.current =
      rowTop >= -VISIBILITY_MARGIN && rowTop <= layoutMeasurement.height + VISIBILITY_MARGIN;
  }

  function handleResize() {
    if (isRowTopVisibleRef.current) {
      listRef.current.scrollToOffset({ offset: getLastRowOffset(), animated: false });
    }
  }

  return { listRef, handleScroll, handleResize };
}
