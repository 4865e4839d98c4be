import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormLayout } from '../../components';
import { useConfirm } from '../../hooks/useConfirm';
import SyncBanner from '../shared/SyncBanner';
import StepScreen from './StepScreen';
import SummaryCounts from './SummaryCounts';
import SummaryHeading from './SummaryHeading';

const APPEARANCE_BY_RUN_STATUS = {
  saved: { icon: 'checkmark', tone: 'teal' },
  stopped: { icon: 'alert', tone: 'red' },
  undone: { icon: 'arrow-undo-outline', tone: 'orange' },
};

/**
 * @param {object} props.run From useImportRun, with the status 'saved', 'stopped' or 'undone'.
 * @param {{label: string, onPress: Function}} [props.nextAction] Offered after a complete import.
 */
export default function SummaryStep({ flow, run, nextAction, onResume, onUndo, onRestart }) {
  const { status, plan, savedCount, retainedCount = 0 } = run;
  const { t } = useTranslation('importExport');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasImportedRecords = status !== 'undone' && savedCount > 0;
  const isArchivedByUndo = flow.kind === 'products';
  const undoneMessage = t(isArchivedByUndo ? 'summary.productsArchived' : 'summary.fullyUndone');
  const messagesByStatus = {
    saved: t(`kinds.${flow.kind}.savedMessage`),
    stopped: t('common:saveFailed'),
    undone: retainedCount > 0 ? t('summary.retainedRecords', { count: retainedCount }) : undoneMessage,
  };

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t('summary.undoDialog.title'),
      message: t(isArchivedByUndo ? 'summary.undoDialog.productsMessage' : 'summary.undoDialog.message'),
      confirmLabel: t('common:undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onUndo();
    }
  }

  const footer = (
    <>
      {status === 'saved' && nextAction && (
        <Banner tone="blue" icon="documents-outline" text={nextAction.label} onPress={nextAction.onPress} />
      )}
      {status === 'stopped' ? (
        <Button icon="refresh" label={t('common:retry')} onPress={onResume} />
      ) : (
        <Button label={t('done')} onPress={() => navigation.goBack()} />
      )}
      {hasImportedRecords && <Button variant="text" label={t('summary.undo')} onPress={confirmUndo} />}
      {status === 'undone' && <Button variant="text" label={t('summary.restart')} onPress={onRestart} />}
    </>
  );

  return (
    <StepScreen flow={flow} step="import">
      <FormLayout footer={footer}>
        <SyncBanner />
        <SummaryHeading
          {...APPEARANCE_BY_RUN_STATUS[status]}
          title={t(`summary.${status}`)}
          message={messagesByStatus[status]}
          isAboveCounts={hasImportedRecords}
        />
        {hasImportedRecords && <SummaryCounts plan={plan} savedCount={savedCount} />}
      </FormLayout>
    </StepScreen>
  );
}
