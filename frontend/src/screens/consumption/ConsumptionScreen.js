import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListSkeleton, Screen, ScreenFooter, ScreenHeader } from '../../components';
import { listConsumptionHistory, listConsumptionSummaries } from '../../domain/consumption';
import { groupTimelineByMonth } from '../../domain/timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SectionedList from '../shared/SectionedList';
import ConsumptionFigures from './ConsumptionFigures';
import IntakeRow from './IntakeRow';
import SummaryRow from './SummaryRow';

function renderItem({ summary, consumption }) {
  return summary ? <SummaryRow summary={summary} /> : <IntakeRow consumption={consumption} />;
}

export default function ConsumptionScreen({ navigation }) {
  const { t } = useTranslation('consumption');
  const { formatMonth } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const summaries = listConsumptionSummaries(records, today);
  const history = listConsumptionHistory(summaries);
  const hasHistory = history.length > 0;
  const logUseAction = {
    icon: 'add',
    label: t('logUse'),
    onPress: () => navigation.navigate('ConsumptionForm'),
  };

  const productSection = {
    label: t('products'),
    items: summaries.map((summary) => ({ key: summary.product.id, summary })),
  };
  const historySections = groupTimelineByMonth(history).map(({ month, entries }) => ({
    label: t('inventory:history.heading', { month: formatMonth(month) }),
    items: entries.map((consumption) => ({ key: consumption.id, consumption })),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack}>
        {hasHistory && <ConsumptionFigures summaries={summaries} history={history} />}
      </ScreenHeader>
      <SectionedList
        sections={hasHistory ? [productSection, ...historySections] : []}
        getItemKey={(item) => item.key}
        renderItem={renderItem}
        skeleton={<ListSkeleton leading="tile" />}
        emptyState={
          <EmptyState
            icon="cafe-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={logUseAction}
          />
        }
      />
      {hasHistory && (
        <ScreenFooter>
          <Button {...logUseAction} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
