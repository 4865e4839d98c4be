import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, GroupLabel, IconTile, ListRow, RowGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { listRecords } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';

/** A step is offered until the business has a record of its `entity`. */
const FIRST_STEPS = [
  { entity: 'contact', routeName: 'ImportExport', icon: 'download-outline', tone: 'blue' },
  { entity: 'product', routeName: 'ProductForm', icon: 'cube-outline', tone: 'amber' },
  { entity: 'sale', routeName: 'SaleForm', icon: 'bag-handle-outline', tone: 'teal' },
];
const VISIBLE_STEP_COUNT = 2;

export default function MyDayEmptyState({ doneCount, hasAgendaItems }) {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();
  const records = useRecords();
  const steps = FIRST_STEPS.filter(({ entity }) => listRecords(records, entity).length === 0).slice(
    0,
    VISIBLE_STEP_COUNT,
  );

  return (
    <>
      <EmptyState
        title={t(hasAgendaItems ? 'noCardsTitle' : 'emptyTitle')}
        message={doneCount > 0 ? t('allDoneMessage', { count: doneCount }) : t('emptyMessage')}
        action={{
          icon: 'person-add-outline',
          label: t('contacts:add'),
          onPress: () => navigation.navigate('ContactForm'),
        }}
        style={!hasAgendaItems && styles.emptyState}
      />
      {steps.length > 0 && (
        <View style={styles.steps}>
          <GroupLabel label={t('getStarted')} />
          <RowGroup>
            {steps.map(({ entity, routeName, icon, tone }) => (
              <ListRow
                key={entity}
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`firstSteps.${entity}.title`)}
                subtitle={t(`firstSteps.${entity}.hint`)}
                chevron="forward"
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 0 },
  steps: { gap: spacing.xs },
});
