import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildExportSheet } from '../../domain/export/exportSheets';
import { splitIntoWorkbooks } from '../../domain/export/exportWorkbooks';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { writeXlsx } from '../../services/spreadsheets/writeXlsx';
import { yieldToEventLoop } from './useBatchProgress';

async function buildFiles(tableNames, context) {
  const allSheets = [];
  for (const tableName of tableNames) {
    await yieldToEventLoop();
    allSheets.push(buildExportSheet(tableName, context));
  }
  const workbooks = splitIntoWorkbooks(allSheets);
  return workbooks.map((sheets, index) => {
    const suffix = workbooks.length > 1 ? `_${index + 1}` : '';
    return { fileName: `holadia-${context.today}${suffix}.xlsx`, sheets, status: 'unopened' };
  });
}

/**
 * `exportTables(records, tableNames)` opens the share sheet when the data fits one file, and otherwise shows the
 * list of `files`. A file's `status` is 'unopened', 'preparing', or 'opened' once its share sheet was shown.
 */
export function useExportFiles() {
  const { t } = useTranslation('importExport');
  const { fileSharing } = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);
  const [isListVisible, setIsListVisible] = useState(false);
  const [files, setFiles] = useState([]);

  function setFileStatus(fileName, status) {
    setFiles((current) => current.map((file) => (file.fileName === fileName ? { ...file, status } : file)));
  }

  async function shareFile({ fileName, sheets }) {
    setFileStatus(fileName, 'preparing');
    await yieldToEventLoop();
    try {
      await fileSharing.shareWorkbook({ fileName, bytes: await writeXlsx(sheets) });
      setFileStatus(fileName, 'opened');
    } catch (error) {
      console.warn(`sharing ${fileName} failed`, error);
      showSnackbar({ message: t('export.failed') });
      setFileStatus(fileName, 'unopened');
    }
  }

  async function exportTables(records, tableNames) {
    setIsExporting(true);
    const builtFiles = await buildFiles(tableNames, { records, today, t });
    setFiles(builtFiles);
    if (builtFiles.length === 1) {
      await shareFile(builtFiles[0]);
    } else {
      setIsListVisible(true);
    }
    setIsExporting(false);
  }

  return {
    files,
    isExporting,
    isListVisible,
    exportTables,
    shareFile,
    closeList: () => setIsListVisible(false),
  };
}
