import { useFonts } from 'expo-font';
import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { fontAssets } from '../constants/fontAssets';
import { createPreferencesStore } from '../store/preferencesStore';
import { createI18n, resolveLanguage } from '../utils/i18n';
import { ServicesContext } from './ServicesProvider';
import ThemeProvider from './ThemeProvider';

export const PreferencesContext = createContext(null);
export const LocaleTagContext = createContext(null);

/** Loads this phone's preferences and the fonts, then provides the language and the theme. */
export default function PreferencesProvider({ children }) {
  const { appState, keyValueStorage, localization } = useContext(ServicesContext);
  const [store] = useState(() => createPreferencesStore({ keyValueStorage }));
  const [hasLoadedPreferences, setHasLoadedPreferences] = useState(false);
  const [hasLoadedFonts, fontError] = useFonts(fontAssets);
  const preferences = useStore(store);
  // Android keeps the app running while the user changes the system language.
  const localeTag = useSyncExternalStore(appState.subscribeToForeground, localization.getLocaleTag);
  const language = resolveLanguage(preferences.language, localeTag);
  const i18n = useMemo(() => createI18n(language, localeTag), [language, localeTag]);

  useEffect(() => {
    store.persist.rehydrate().then(() => setHasLoadedPreferences(true));
  }, [store]);

  // After a font error the app opens with the system font.
  if (!hasLoadedPreferences || !(hasLoadedFonts || fontError)) {
    return null;
  }
  return (
    <PreferencesContext value={store}>
      <LocaleTagContext value={localeTag}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider appearance={preferences.appearance}>{children}</ThemeProvider>
        </I18nextProvider>
      </LocaleTagContext>
    </PreferencesContext>
  );
}
