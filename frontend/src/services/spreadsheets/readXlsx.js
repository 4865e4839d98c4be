import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { isBlankCell } from '../../domain/import/cellText';
import { ImportFileError } from '../../domain/import/ImportFileError';
import { MAX_CELL_COUNT, MAX_FILE_BYTES } from '../../domain/import/importLimits';

const XML_PATH_PATTERN = /\.(xml|rels)$/;
// A self-closing <c/> has a style but no value.
const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const ERROR_CELL_TYPE_PATTERN = /(<(?:\w+:)?c [^<>]*?\bt=)"e"/g;
const LETTER_COUNT = 26;

/** Checks the declared sizes before it inflates an entry; fflate never writes past a declared size. */
function unzipXmlFiles(bytes) {
  let totalSize = 0;
  function isXmlFile({ name, originalSize }) {
    if (!XML_PATH_PATTERN.test(name)) {
      return false;
    }
    totalSize += originalSize;
    if (totalSize > MAX_FILE_BYTES) {
      throw new ImportFileError('tooLarge', `decompressed size exceeds ${MAX_FILE_BYTES} bytes`);
    }
    return true;
  }
  return unzipSync(bytes, { filter: isXmlFile });
}

function parseColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** The parser allocates the whole rectangle up to the farthest value, which a small file can make huge. */
function checkCellCount(xml) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new ImportFileError(
      'tooLarge',
      `${rowCount} rows of ${columnCount} columns exceed ${MAX_CELL_COUNT} cells`,
    );
  }
}

/** The parser reads an error cell as empty. As a text cell, it keeps its value, such as #N/A. */
function convertErrorCellsToText(xml) {
  return xml.replace(ERROR_CELL_TYPE_PATTERN, '$1"str"');
}

async function parseWorkbook(bytes) {
  try {
    const files = unzipXmlFiles(bytes);
    for (const [path, content] of Object.entries(files)) {
      const xml = strFromU8(content);
      checkCellCount(xml);
      files[path] = strToU8(convertErrorCellsToText(xml));
    }
    // read-excel-file inflates large entries in a Worker, which Hermes lacks. Stored entries need none.
    return await readXlsxFile(zipSync(files, { level: 0 }));
  } catch (error) {
    if (error instanceof ImportFileError) {
      throw error;
    }
    throw new ImportFileError('unsupported', `file is not a readable .xlsx workbook: ${error.message}`, {
      cause: error,
    });
  }
}

/** A date cell has no time zone; the parser returns it as UTC. */
function toCell(value) {
  return value instanceof Date ? (value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? String(value)) : value;
}

/**
 * @returns {Promise<import('../../domain/import/importTable').Sheet[]>}
 * @throws {ImportFileError}
 */
export async function readXlsx(bytes) {
  const worksheets = await parseWorkbook(bytes);
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, rowIndex) => ({ rowNumber: rowIndex + 1, cells: values.map(toCell) }))
      .filter(({ cells }) => !cells.every(isBlankCell)),
  }));
}
