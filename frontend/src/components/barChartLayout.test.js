import { computeBarChartLayout } from './barChartLayout';

const listHeights = (layout) => layout.barLayouts.map(({ height }) => height);

test('scales the bars to the goal while no value exceeds it', () => {
  const layout = computeBarChartLayout([0, 1250], 2500);

  expect(listHeights(layout)).toEqual([3, 61]);
  expect(layout.goalOffset).toBe(122);
});

test('scales the goal line to a value that exceeds it', () => {
  const layout = computeBarChartLayout([999_999_999_998], 499_999_999_999);

  expect(listHeights(layout)).toEqual([122]);
  expect(layout.goalOffset).toBe(61);
});

test('keeps a comparatively tiny goal above the bars whose value is 0', () => {
  const layout = computeBarChartLayout([0, 999_999_999], 1);

  expect(listHeights(layout)).toEqual([3, 122]);
  expect(layout.goalOffset).toBe(8);
});

test('has no goal line for a goal of 0', () => {
  expect(computeBarChartLayout([10], 0).goalOffset).toBeNull();
});

test('gives every bar the minimum height when all values and the goal are 0', () => {
  expect(listHeights(computeBarChartLayout([0, 0], 0))).toEqual([3, 3]);
});

test('moves only the label that the goal line would cross', () => {
  expect(computeBarChartLayout([61, 110], 122).barLayouts).toEqual([
    { height: 61, labelOffset: 61 },
    { height: 110, labelOffset: 122 },
  ]);
});
