import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupLabel, IconTile, ListRow, RowGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { listRecords } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';

/** A step is offered until the business has a record of its `entity`. */
const FIRST_STEPS = [
  { entity: 'contact', routeName: 'ImportExport', icon: 'download-outline', tone: 'blue' },
  { entity: 'product', routeName: 'ProductForm', icon: 'cube-outline', tone: 'amber' },
  { entity: 'sale', routeName: 'SaleForm', icon: 'bag-handle-outline', tone: 'teal' },
];

/**
 * The next `maxStepCount` setup steps of a new business.
 * @param {Function} [props.onHide] Shows a Hide button.
 */
export default function FirstSteps({ maxStepCount, onHide }) {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();
  const records = useRecords();
  const remainingSteps = FIRST_STEPS.filter(({ entity }) => listRecords(records, entity).length === 0);

  if (remainingSteps.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <GroupLabel label={t('getStarted')} action={onHide && { label: t('hide'), onPress: onHide }} />
      <RowGroup>
        {remainingSteps.slice(0, maxStepCount).map(({ entity, routeName, icon, tone }) => (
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
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
