import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const XLSX_SHARE_OPTIONS = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const fileSharing = {
  /** The file stays in the cache, because on Android the receiving app reads it after the share sheet closes. */
  async shareWorkbook({ fileName, bytes }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, XLSX_SHARE_OPTIONS);
  },

  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
