import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DetailRow, EmptyState, ProgressBar, ScreenScrollView } from '../../components';
import { spacing } from '../../constants/theme';
import StepScreen from './StepScreen';

const ICONS_BY_ACTIVITY = {
  reading: 'search-outline',
  saving: 'download-outline',
  undoing: 'arrow-undo-outline',
};

/** @param {'reading'|'saving'|'undoing'} props.activity */
export default function ProgressStep({ flow, step, activity, progress: { doneCount, totalCount } }) {
  const { t } = useTranslation('importExport');
  const title = t(`progress.${activity}`);
  const fraction = totalCount > 0 ? doneCount / totalCount : 0;
  const countText = t('progress.count', { done: doneCount, total: totalCount });

  return (
    <StepScreen flow={flow} step={step} isBusy>
      <ScreenScrollView>
        <EmptyState icon={ICONS_BY_ACTIVITY[activity]} title={title} message={t('progress.keepOpen')} />
        <Card style={styles.card}>
          <DetailRow
            label={totalCount > 0 ? countText : t('progress.starting')}
            value={t('progress.percent', { percent: Math.round(fraction * 100) })}
          />
          <ProgressBar progress={fraction} label={title} />
        </Card>
      </ScreenScrollView>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
