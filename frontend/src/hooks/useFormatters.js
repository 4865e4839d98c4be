import { useContext } from 'react';

import { FormattersContext } from '../providers/FormattersProvider';

/**
 * Returns the functions of utils/numberFormatters.js and utils/dateFormatters.js, with `localeTag` (the
 * device's locale, for numbers) and `languageTag` (the app's language in the device's region, for text).
 */
export function useFormatters() {
  return useContext(FormattersContext);
}
