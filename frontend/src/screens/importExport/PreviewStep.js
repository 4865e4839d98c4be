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
import StepScreen from './StepScreen';
import { useCountText } from './useCountText';

/** Shows what importing `rows` would do. `onImport` receives the plan and the records that it was made for. */
export default function PreviewStep({
  flow,
  rows,
  planOptions: { contactType, month },
  onBack,
  onImport,
  children,
}) {
  const { kind } = flow;
  const { t } = useTranslation('importExport');
  const getCountText = useCountText();
  const navigation = useNavigation();
  const { generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const [decisions, setDecisions] = useState({});
  const [sheet, setSheet] = useState(null);
  const plan = useMemo(
    () => planImport(kind, rows, { records, today, generateId, decisions, contactType, month }),
    [kind, rows, records, today, generateId, decisions, contactType, month],
  );
  const rowCount = plan.outcomesByStatus.new.length + plan.outcomesByStatus.updated.length;
  const importLabel = getCountText(
    kind === 'contacts' ? 'preview.importContacts' : 'preview.importRows',
    rowCount,
  );
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function answerQuestion(contactId) {
    setDecisions({ ...decisions, [sheet.question.key]: contactId });
    closeSheet();
  }

  return (
    <StepScreen flow={flow} step="preview" onBack={onBack}>
      <PreviewList
        flow={flow}
        plan={plan}
        onQuestionPress={(question) => setSheet({ question, isVisible: true })}
      >
        {children}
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
      {sheet && <MatchQuestionSheet {...sheet} onAnswer={answerQuestion} onClose={closeSheet} />}
    </StepScreen>
  );
}
