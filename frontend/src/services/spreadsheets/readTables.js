import { ImportFileError } from '../../domain/import/ImportFileError';
import { MAX_FILE_BYTES } from '../../domain/import/importLimits';
import { buildTables } from '../../domain/import/importTable';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/**
 * Reads a CSV or .xlsx file, whatever its extension. An oversized file is refused before it is read.
 *
 * @param {{size: number, readBytes: () => Promise<Uint8Array>}} file
 * @returns {Promise<import('../../domain/import/importTable').ImportTable[]>} The best match for `kind` first.
 * @throws {ImportFileError}
 */
export async function readTables(kind, file) {
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportFileError('tooLarge', `file size must be <= ${MAX_FILE_BYTES} bytes, got ${file.size}`);
  }
  const bytes = await file.readBytes();
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return buildTables(kind, isWorkbook ? await readXlsx(bytes) : [readCsv(kind, bytes)]);
}
