import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupedRow, GroupLabel, IconTile, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CHANGE_ENTITIES } from './changeEntities';
import { useRecordSummary } from './useRecordSummary';

/**
 * A queued change in a virtualized list. The items of a group form one card under `groupLabel`.
 * `children` go under the description.
 * @param {number} props.index The position of `change` among the `groupSize` changes of its group.
 */
export default function ChangeListItem({ change, groupLabel, groupSize, index, children }) {
  const { t } = useTranslation('sync');
  const { formatDateTime, formatNumber } = useFormatters();
  const { entity, op, record, editedAt } = change;
  const summary = useRecordSummary(entity, record);
  const { icon, tone } = CHANGE_ENTITIES[entity];
  const isFirst = index === 0;

  return (
    <>
      {isFirst && <GroupLabel label={groupLabel} detail={formatNumber(groupSize)} style={styles.label} />}
      <GroupedRow
        isFirst={isFirst}
        isLast={index === groupSize - 1}
        dividerInset={children ? 'none' : 'leading'}
      >
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          overline={formatDateTime(editedAt)}
          title={t(`changes.${entity}.${op}`)}
          subtitle={summary}
        />
        {children}
      </GroupedRow>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.md },
});
