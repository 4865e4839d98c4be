import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Android providers label CSV files with any of these types.
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const filePicker = {
  /**
   * Resolves to `{name, size, readBytes, deleteCopy}`, or to null when the user cancels. The caller must delete
   * the picker's copy, which holds personal data.
   */
  async pickSpreadsheet() {
    const { canceled, assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    if (canceled) {
      return null;
    }
    const [{ name, uri }] = assets;
    const cachedCopy = new File(uri);
    return {
      name,
      size: cachedCopy.size,
      readBytes: () => cachedCopy.bytes(),
      deleteCopy: () => cachedCopy.delete(),
    };
  },
};
