import { Buffer } from 'buffer';

/** Returns what filePicker resolves to, for `content` given as UTF-8 text or as bytes. */
export function buildPickedFile(name, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, size: bytes.length, readBytes: async () => bytes, deleteCopy: () => {} };
}

/** The user cancels the picker until `setNextFile` gives it a file. */
export function createFakeFilePicker() {
  let nextFile = null;
  return {
    pickSpreadsheet: async () => nextFile,
    setNextFile(file) {
      nextFile = file;
    },
  };
}
