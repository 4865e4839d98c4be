import { renderHook } from '@testing-library/react-native';

import { useLastRowScroll } from './useLastRowScroll';

const LAST_ROW_OFFSET = 1000;
const VIEWPORT_HEIGHT = 300;

function renderScrolledList(scrollOffset) {
  jest.useFakeTimers();
  const { result } = renderHook(() => useLastRowScroll([{ key: 'card' }]));
  const { listRef, handleScroll, handleResize } = result.current;
  const scrollToOffset = jest.fn();
  listRef.current = {
    getFirstItemOffset: () => 0,
    getLayout: () => ({ y: LAST_ROW_OFFSET }),
    scrollToOffset,
  };
  handleScroll({
    nativeEvent: { contentOffset: { y: scrollOffset }, layoutMeasurement: { height: VIEWPORT_HEIGHT } },
  });
  return { handleResize, scrollToOffset };
}

test('a resize scrolls to the last row when its top is visible', () => {
  const { handleResize, scrollToOffset } = renderScrolledList(900);

  handleResize();

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 1000, animated: false });
});

test.each([
  ['before the last row', 200],
  ['inside a last row that is taller than it', 1200],
])('a resize keeps the offset of a viewport %s', (_, scrollOffset) => {
  const { handleResize, scrollToOffset } = renderScrolledList(scrollOffset);

  handleResize();

  expect(scrollToOffset).not.toHaveBeenCalled();
});
