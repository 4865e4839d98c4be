import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planUndo } from '../../domain/import/undoPlan';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useBatchProgress, yieldToEventLoop } from './useBatchProgress';

/**
 * Saves an import plan in batches, and can undo it. `run` is null before the import starts, and then
 * `{status, plan, recordsBefore, savedCount, retainedCount?}`, where `savedCount` counts the plan's stored edits
 * and `status` is 'saving', 'saved', 'stopped', 'undoing' or 'undone'.
 */
export function useImportRun() {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const businessStore = useBusinessStore();
  const saveEdits = useSaveEdits();
  const showSnackbar = useSnackbar();
  const { progress, processInBatches } = useBatchProgress();
  const [run, setRun] = useState(null);

  async function saveRemainingEdits(currentRun) {
    let { savedCount } = currentRun;
    setRun({ ...currentRun, status: 'saving' });
    try {
      await processInBatches(currentRun.plan.edits.slice(savedCount), async (batch) => {
        await saveEdits(batch);
        savedCount += batch.length;
      });
      haptics.notifySuccess();
      setRun({ ...currentRun, savedCount, status: 'saved' });
    } catch (error) {
      console.warn(`import stopped after ${savedCount} edits`, error);
      setRun({ ...currentRun, savedCount, status: 'stopped' });
    }
  }

  async function undoImport() {
    const { plan, savedCount, recordsBefore } = run;
    setRun({ ...run, status: 'undoing' });
    await yieldToEventLoop();
    try {
      const { records } = businessStore.getState();
      const { edits, retainedCount } = planUndo(plan.edits.slice(0, savedCount), {
        recordsBefore,
        records,
        now: clock.getTime(),
      });
      await processInBatches(edits, saveEdits);
      setRun({ ...run, retainedCount, status: 'undone' });
    } catch (error) {
      console.warn('undo of import failed', error);
      showSnackbar({ message: t('saveFailed') });
      setRun(run);
    }
  }

  return {
    run,
    progress,
    startImport: (plan, recordsBefore) => saveRemainingEdits({ plan, recordsBefore, savedCount: 0 }),
    resumeImport: () => saveRemainingEdits(run),
    undoImport,
  };
}
