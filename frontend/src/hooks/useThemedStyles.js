import { weakMapMemoize } from 'reselect';

import { useTheme } from './useTheme';

const getStyles = weakMapMemoize((createStyles, theme) => createStyles(theme));

/** Returns `createStyles(theme)`, computed once per theme. Declare `createStyles` at module level. */
export function useThemedStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
