import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import SummaryStep from './SummaryStep';
import { useImportRun } from './useImportRun';

/** Preview, import and summary: the last steps of every import. Other props go to PreviewStep. */
export default function ReviewSteps({ flow, nextAction, onBack, ...previewProps }) {
  const { run, progress, startImport, resumeImport, undoImport } = useImportRun();

  if (!run) {
    return <PreviewStep {...previewProps} flow={flow} onBack={onBack} onImport={startImport} />;
  }
  if (run.status === 'saving' || run.status === 'undoing') {
    return <ProgressStep flow={flow} step="import" activity={run.status} progress={progress} />;
  }
  return (
    <SummaryStep
      flow={flow}
      run={run}
      nextAction={nextAction}
      onResume={resumeImport}
      onUndo={undoImport}
      onRestart={onBack}
    />
  );
}
