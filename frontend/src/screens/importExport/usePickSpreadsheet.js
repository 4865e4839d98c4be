import { useState } from 'react';

import { ImportFileError } from '../../domain/import/ImportFileError';
import { useServices } from '../../hooks/useServices';
import { readTables } from '../../services/spreadsheets/readTables';

/** Lets the user pick a file, and calls `onRead({fileName, tables})`. `failure` is `{code, rowNumber?}`. */
export function usePickSpreadsheet(kind, onRead) {
  const { filePicker } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState(null);

  async function pickSpreadsheet() {
    setIsReading(true);
    setFailure(null);
    try {
      const file = await filePicker.pickSpreadsheet();
      if (file) {
        const tables = await readTables(kind, file).finally(file.deleteCopy);
        onRead({ fileName: file.name, tables });
      }
    } catch (error) {
      if (error instanceof ImportFileError) {
        setFailure(error);
      } else {
        console.warn('pickSpreadsheet failed', error);
        setFailure({ code: 'unreadable' });
      }
    } finally {
      setIsReading(false);
    }
  }

  return { pickSpreadsheet, isReading, failure };
}
