export const MAX_BAR_HEIGHT = 122;
export const VALUE_LABEL_HEIGHT = 20;
const ZERO_HEIGHT = 3;
const MIN_POSITIVE_HEIGHT = 8;

/** A positive value, however small beside `maxValue`, stays visibly higher than 0. */
function scaleValue(value, maxValue) {
  if (value === 0) {
    return ZERO_HEIGHT;
  }
  return Math.max(Math.round((value / maxValue) * MAX_BAR_HEIGHT), MIN_POSITIVE_HEIGHT);
}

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
  const goalOffset = scaleValue(goal, maxValue);

  const barLayouts = values.map((value) => {
    const height = scaleValue(value, maxValue);
    const isLabelCrossed = goalOffset > height && goalOffset < height + VALUE_LABEL_HEIGHT;
    return { height, labelOffset: isLabelCrossed ? goalOffset : height };
  });
  return { goalOffset: goal > 0 ? goalOffset : null, barLayouts };
}
