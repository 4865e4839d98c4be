import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { getAgenda } from '../../../domain/calendar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { toLocalTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { AGENDA_ENTITIES } from '../../shared/agendaEntities';
import ActionIcon from '../actions/ActionIcon';
import { useDayText } from '../useDayText';
import AnswerCard from './AnswerCard';

/** Lists the open items of `query.date`. */
export default function AgendaAnswer({ query: { date } }) {
  const { t } = useTranslation('assistant');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const describeDay = useDayText();
  const { items, openCount } = getAgenda(useRecords(), date, useToday());

  function renderItem({ entity, record, title, at, contact, isOverdue }) {
    return (
      <ListRow
        key={record.id}
        leading={<ActionIcon type={entity} />}
        title={title}
        subtitle={joinDetails([
          isOverdue ? t('calendar:overdue') : formatTime(toLocalTime(at)),
          contact?.name,
        ])}
        subtitleColor={isOverdue ? 'error' : 'textSecondary'}
        onPress={() => navigation.navigate(AGENDA_ENTITIES[entity].routeName, { id: record.id })}
      />
    );
  }

  return (
    <AnswerCard
      icon="today-outline"
      tone="teal"
      overline={describeDay(date)}
      title={t('answers.openItemCount', { count: openCount })}
      items={items.filter((item) => item.isOpen)}
      renderItem={renderItem}
      onOpen={() => navigation.navigate('Calendar', { date })}
    />
  );
}
