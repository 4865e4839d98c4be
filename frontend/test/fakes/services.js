import { createFakeAddressBook } from './addressBook';
import DateTimePicker from './DateTimePicker';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileSharing } from './fileSharing';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePush } from './push';
import { createFakeSyncServices } from './syncServices';

function createFakeLocalization(localeTag) {
  return {
    getLocaleTag: () => localeTag,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getFirstWeekdayIndex: () => 0,
    getRegionCode: () => new Intl.Locale(localeTag).region,
  };
}

/** Returns the `services` prop of App for one fake phone. */
export function createFakeServices({ server, clock, localeTag = 'en-US' }) {
  return {
    ...createFakeSyncServices({ server, clock }),
    addressBook: createFakeAddressBook(),
    DateTimePicker,
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    haptics: { notifySuccess: jest.fn() },
    linking: { openUrl: jest.fn().mockResolvedValue(), openSettings: jest.fn().mockResolvedValue() },
    localization: createFakeLocalization(localeTag),
    photoPicker: createFakePhotoPicker(),
    push: createFakePush({ clock }),
    systemAppearance: { setColorScheme: jest.fn(), setBackgroundColor: jest.fn().mockResolvedValue() },
    textSharing: { shareText: jest.fn().mockResolvedValue() },
  };
}
