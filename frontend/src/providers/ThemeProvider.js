import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from '../constants/paperTheme';
import { darkTheme, lightTheme } from '../constants/theme';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} />,
};

export const ThemeContext = createContext(lightTheme);

/**
 * Provides the app theme and the matching react-native-paper theme.
 * @param {'system'|'light'|'dark'} props.appearance
 */
export default function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
