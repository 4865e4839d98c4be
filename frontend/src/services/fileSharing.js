import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const XLSX_SHARE_OPTIONS = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

export const fileSharing = {
  /** The file stays in the cache, because on Android the receiving app reads it after the share sheet closes. */
  async shareWorkbook({ fileName, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, XLSX_SHARE_OPTIONS);
  },
};
