export const MAX_BAR_HEIGHT = 122;
export const VALUE_LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 4;

/**
 * Scales `values` and `goal` so that the greatest is MAX_BAR_HEIGHT. Offsets are measured up from the baseline.
 * A value label that the goal line would cross is moved above the line.
 *
 * @param {number[]} values Each is 0 or more.
 * @param {number} goal 0 for no goal, which makes `goalOffset` null.
 * @returns {{goalOffset: number | null, barLayouts: {height: number, labelOffset: number}[]}}
 */
export function computeBarChartLayout(values, goal) {
  const maxValue = Math.max(...values, goal);
  const scaleValue = (value) => (maxValue === 0 ? 0 : Math.round((value / maxValue) * MAX_BAR_HEIGHT));
  const goalOffset = scaleValue(goal);

  const barLayouts = values.map((value) => {
    const height = Math.max(scaleValue(value), MIN_BAR_HEIGHT);
    const isLabelCrossed = goalOffset > height && goalOffset < height + VALUE_LABEL_HEIGHT;
    return { height, labelOffset: isLabelCrossed ? goalOffset : height };
  });
  return { goalOffset: goal > 0 ? goalOffset : null, barLayouts };
}
