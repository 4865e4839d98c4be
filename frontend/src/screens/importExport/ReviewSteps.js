import { useState } from 'react';

import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import SummaryStep from './SummaryStep';
import { useImportRun } from './useImportRun';

/**
 * Preview, import and summary: the last steps of every import. Other props go to PreviewStep.
 * @param {object | null} [props.readingProgress] Set while the rows are being read. `answers` are kept meanwhile.
 */
export default function ReviewSteps({ flow, readingProgress, nextAction, onBack, ...previewProps }) {
  const { run, progress, startImport, resumeImport, undoImport } = useImportRun();
  const [answers, setAnswers] = useState({ decisions: {}, rowTotalAnswers: {} });

  if (readingProgress) {
    return <ProgressStep flow={flow} step="preview" activity="reading" progress={readingProgress} />;
  }
  if (!run) {
    return (
      <PreviewStep
        {...previewProps}
        flow={flow}
        answers={answers}
        onAnswersChange={setAnswers}
        onBack={onBack}
        onImport={startImport}
      />
    );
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
