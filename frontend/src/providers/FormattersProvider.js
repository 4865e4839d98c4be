import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getBusiness } from '../domain/records';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';
import { LocaleTagContext } from './PreferencesProvider';
import { SessionContext } from './SessionProvider';
import { TodayContext } from './TodayProvider';

// ISO 4217's code for "no currency". It applies before a business exists, when no screen shows an amount.
const NO_CURRENCY = 'XXX';
const LANGUAGE_SUBTAG = /^[a-z]+/;

export const FormattersContext = createContext(null);

/** Numbers follow the device's locale, as its keypad does. Dates use the app's language in the device's region. */
export default function FormattersProvider({ children }) {
  const { t, i18n } = useTranslation();
  const localeTag = useContext(LocaleTagContext);
  const today = useContext(TodayContext);
  const businessStore = useStore(useContext(SessionContext).store, (session) => session.businessStore);
  const currency = useStore(businessStore, (state) => getBusiness(state.records)?.currency ?? NO_CURRENCY);
  const languageTag = localeTag.replace(LANGUAGE_SUBTAG, i18n.language);

  const formatters = useMemo(
    () => ({
      localeTag,
      languageTag,
      ...createNumberFormatters({ localeTag, currency }),
      ...createDateFormatters({ localeTag: languageTag, today, t }),
    }),
    [localeTag, languageTag, currency, today, t],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
