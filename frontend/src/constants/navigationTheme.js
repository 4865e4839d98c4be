import { fonts } from './theme';

/** Maps an app theme to the `theme` prop of NavigationContainer. */
export function createNavigationTheme({ isDark, colors }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
