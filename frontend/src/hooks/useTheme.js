import { useContext } from 'react';

import { ThemeContext } from '../providers/ThemeProvider';

/** Returns the active theme: `{isDark, colors, shadows}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
