import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '../../components';
import { planImport } from '../../domain/import/importPlan';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import FirstSyncButton from './FirstSyncButton';
import HintRow from './HintRow';
import MatchQuestionSheet from './MatchQuestionSheet';
import PreviewList from './PreviewList';
import RowTotalQuestion from './RowTotalQuestion';
import StepScreen from './StepScreen';

/**
 * Shows what importing `rows` would do. `onImport` receives the plan and the records that it was made for.
 * @param {object} props.planOptions For planImport. A new object plans all rows again.
 * @param {{decisions: object, rowTotalAnswers: object}} props.answers The user's answers, for planImport.
 */
export default function PreviewStep({
  flow,
  rows,
  planOptions,
  answers,
  onAnswersChange,
  onBack,
  onImport,
  children,
}) {
  const { kind } = flow;
  const { t } = useTranslation('importExport');
  const navigation = useNavigation();
  const { generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const [sheet, setSheet] = useState(null);
  const plan = useMemo(
    () => planImport(kind, rows, { ...planOptions, ...answers, records, today, generateId }),
    [kind, rows, planOptions, answers, records, today, generateId],
  );
  const rowCount = plan.outcomesByStatus.new.length + plan.outcomesByStatus.updated.length;
  const importLabel = t(kind === 'contacts' ? 'preview.importContacts' : 'preview.importRows', {
    count: rowCount,
  });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function answerMatchQuestion(contactId) {
    onAnswersChange({ ...answers, decisions: { ...answers.decisions, [sheet.question.key]: contactId } });
    closeSheet();
  }

  function answerRowTotalQuestion(fieldName, isRowTotal) {
    onAnswersChange({ ...answers, rowTotalAnswers: { ...answers.rowTotalAnswers, [fieldName]: isRowTotal } });
  }

  return (
    <StepScreen flow={flow} step="preview" onBack={onBack}>
      <PreviewList
        flow={flow}
        plan={plan}
        onQuestionPress={(question) => setSheet({ question, isVisible: true })}
      >
        {children}
        {plan.rowTotalQuestions.map((question) => (
          <RowTotalQuestion
            key={question.fieldName}
            question={question}
            onChange={(isRowTotal) => answerRowTotalQuestion(question.fieldName, isRowTotal)}
          />
        ))}
      </PreviewList>
      <ScreenFooter>
        {rowCount > 0 ? (
          <FirstSyncButton label={importLabel} onPress={() => onImport(plan, records)} />
        ) : (
          <>
            <HintRow icon="information-circle-outline" text={t('preview.nothingToImport')} />
            <Button variant="secondary" label={t('done')} onPress={() => navigation.popTo('ImportExport')} />
          </>
        )}
      </ScreenFooter>
      {sheet && <MatchQuestionSheet {...sheet} onAnswer={answerMatchQuestion} onClose={closeSheet} />}
    </StepScreen>
  );
}
