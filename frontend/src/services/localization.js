import { getCalendars, getLocales, Weekday } from 'expo-localization';

const getPrimaryLocale = () => getLocales()[0];

export const localization = {
  /** The device's language with its Region setting, which decides number and date formats. */
  getLocaleTag() {
    const { languageCode, languageTag, regionCode } = getPrimaryLocale();
    return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  },
  getTimeZone: () => getCalendars()[0].timeZone,
  /** 0 is Sunday and 1 is Monday. */
  getFirstWeekdayIndex: () => (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  getRegionCode: () => getPrimaryLocale().regionCode,
};
