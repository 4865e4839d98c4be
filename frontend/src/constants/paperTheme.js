import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { fonts } from './theme';

// Each Montserrat weight is its own family, so fontWeight stays normal to avoid synthetic bold.
const paperFonts = configureFonts({
  config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Maps an app theme to the Material 3 roles that react-native-paper reads. */
export function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primaryText,
      onPrimary: colors.surface,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.accentText,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primaryText,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.nestedSurface,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.snackbar,
      inverseOnSurface: colors.onSnackbar,
      inversePrimary: colors.snackbarAction,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
