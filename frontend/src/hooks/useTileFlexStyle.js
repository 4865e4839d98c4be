import { useWindowDimensions } from 'react-native';

import { spacing, typography } from '../constants/theme';

// Mean advance width of Montserrat Bold digits and separators, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;
const MIN_CHARACTER_COUNT = 8;

/**
 * Returns the flex style of a tile that shows `value` in a wrapping row. Tiles with short values
 * share the row equally; a long value widens its tile, so that the row wraps and no digit is cut.
 */
export function useTileFlexStyle(value, variant) {
  const { fontScale } = useWindowDimensions();
  const characterCount = Math.max(String(value).length * fontScale, MIN_CHARACTER_COUNT);
  const valueWidth = characterCount * typography[variant].fontSize * CHARACTER_WIDTH_RATIO;
  return { flexGrow: 1, flexShrink: 1, flexBasis: valueWidth + 2 * spacing.md };
}
