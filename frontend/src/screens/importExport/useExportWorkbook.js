import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildExportSheet } from '../../domain/export/exportSheets';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { writeXlsx } from '../../services/spreadsheets/writeXlsx';
import { yieldToEventLoop } from './useBatchProgress';

/** Returns `exportWorkbook(records, tableNames)`, which opens the share sheet with one .xlsx file. */
export function useExportWorkbook() {
  const { t } = useTranslation('importExport');
  const { fileSharing } = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function exportWorkbook(records, tableNames) {
    setIsExporting(true);
    await yieldToEventLoop();
    try {
      const bytes = await writeXlsx(tableNames.map((name) => buildExportSheet(name, { records, today, t })));
      await fileSharing.shareWorkbook({ fileName: `holadia-${today}.xlsx`, bytes });
    } catch (error) {
      console.warn('exportWorkbook failed', error);
      showSnackbar({ message: t('export.failed') });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportWorkbook, isExporting };
}
