import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PreferencesContext } from '../providers/PreferencesProvider';
import { useSnackbar } from './useSnackbar';

/** Returns `[value, setValue]` for one of the preferences in store/preferencesStore.js. */
export function usePreference(name) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const store = useContext(PreferencesContext);
  const value = useStore(store, (preferences) => preferences[name]);

  async function setValue(nextValue) {
    try {
      await store.setState({ [name]: nextValue });
    } catch (error) {
      console.warn(`storing preference ${name} failed`, error);
      showSnackbar({ message: t('saveFailed') });
    }
  }

  return [value, setValue];
}
