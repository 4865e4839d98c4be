import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { AGENDA_FIELDS_BY_ENTITY, OPEN_STATUS_BY_ENTITY } from '../../../domain/agendaEdits';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { AGENDA_ENTITIES } from '../../shared/agendaEntities';

/** An appointment or a reminder. Only an open one shows its time. */
export default function AgendaItemRow({ entity, record, date, at }) {
  const { t } = useTranslation('contacts');
  const { formatDateTime, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { icon, tone, routeName } = AGENDA_ENTITIES[entity];
  const isOpen = record.status === OPEN_STATUS_BY_ENTITY[entity];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={record.status === 'cancelled' ? 'gray' : tone} />}
      title={record[AGENDA_FIELDS_BY_ENTITY[entity].textField]}
      subtitle={joinDetails([
        isOpen ? formatDateTime(at) : formatShortDate(date),
        t(`timeline.status.${record.status}`),
      ])}
      onPress={() => navigation.navigate(routeName, { id: record.id })}
    />
  );
}
