import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, IconTile, ListRow, PressableOpacity } from '../../components';
import { spacing } from '../../constants/theme';
import { OPEN_STATUS_BY_ENTITY } from '../../domain/agendaEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { toLocalDate, toLocalTime } from '../../utils/dates';
import { AGENDA_ENTITIES } from '../shared/agendaEntities';
import { useChangeStatus } from './useChangeStatus';

export const TIME_COLUMN_WIDTH = 68;

/**
 * An item of the agenda of `selectedDate`. One carried over from an earlier day shows its date, not its time.
 * @param {import('../../domain/calendar').AgendaItem} props.item
 */
export default function AgendaRow({ item, selectedDate }) {
  const { t } = useTranslation('calendar');
  const { formatShortDate, formatTime } = useFormatters();
  const navigation = useNavigation();
  const changeStatus = useChangeStatus();
  const { entity, record, title, at, contact, isOpen, isOverdue } = item;
  const { icon, tone, routeName } = AGENDA_ENTITIES[entity];
  const date = toLocalDate(at);
  const isDone = record.status === 'done';
  const isCancelled = record.status === 'cancelled';

  const checkbox = (
    <PressableOpacity
      role="checkbox"
      aria-label={t('completeItem', { title })}
      aria-checked={isDone}
      onPress={() => changeStatus(entity, record, isDone ? OPEN_STATUS_BY_ENTITY[entity] : 'done')}
      style={styles.checkbox}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isDone ? 'primaryText' : 'inputBorder'}
      />
    </PressableOpacity>
  );

  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.time}>
        {date === selectedDate ? formatTime(toLocalTime(at)) : formatShortDate(date)}
      </AppText>
      <Card isPadded={false} style={styles.card}>
        <ListRow
          leading={<IconTile icon={icon} tone={isCancelled ? 'gray' : tone} size={40} />}
          title={title}
          titleColor={isOpen ? 'text' : 'textSecondary'}
          titleStyle={!isOpen && styles.closedTitle}
          action={!isCancelled && checkbox}
          onPress={() => navigation.navigate(routeName, { id: record.id })}
          style={styles.content}
        >
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {contact?.name ?? t(`${entity}.name`)}
          </AppText>
          {isOverdue && (
            <AppText variant="captionStrong" color="error">
              {t('overdue')}
            </AppText>
          )}
          {isCancelled && (
            <AppText variant="captionStrong" color="textSecondary">
              {t('cancelled')}
            </AppText>
          )}
        </ListRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { width: TIME_COLUMN_WIDTH },
  card: { flex: 1 },
  content: { gap: spacing.cardGap, paddingStart: spacing.md, paddingVertical: spacing.md },
  closedTitle: { textDecorationLine: 'line-through' },
  checkbox: { alignItems: 'center' },
});
