export const MAX_FILE_MEGABYTES = 20;
/** Applies to the file, and again to a workbook's decompressed content. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 500;
/** Rows times columns of one worksheet, empty cells included. */
export const MAX_CELL_COUNT = 5_000_000;
/** The header is one of the first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 25;
/** Rows read, or edits saved, between two progress updates. */
export const IMPORT_BATCH_SIZE = 1000;
/** For weakMapMemoize, which otherwise retains every result whose arguments are primitive values. */
export const CELL_CACHE_OPTIONS = { maxSize: 10_000 };
