import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../../components';
import { AGENDA_FIELDS_BY_ENTITY } from '../../../domain/agendaEdits';
import { computeTotals } from '../../../domain/saleTotals';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecord';
import { joinDetails } from '../../../utils/text';
import { AGENDA_ENTITIES } from '../../shared/agendaEntities';
import { useSaleSummary } from '../../shared/useSaleSummary';
import ActionIcon from './ActionIcon';

/** Shows `record` as it is now, which can differ from the proposed action, and opens it. */
export default function SavedRecordRow({ entity, record }) {
  const { t } = useTranslation('assistant');
  const { formatCurrency, formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const describeSale = useSaleSummary();
  const contact = useRecord('contact', record.contactId);
  const rowProps = {
    leading: <ActionIcon type={entity} />,
    trailing: <Badge tone="teal" icon="checkmark" label={t('action.states.confirmed')} />,
  };

  if (entity === 'sale') {
    return (
      <ListRow
        {...rowProps}
        title={contact?.name ?? t('common:deletedContact')}
        subtitle={joinDetails([formatCurrency(computeTotals(record.lines).amount), describeSale(record)])}
        onPress={() => navigation.navigate('SaleDetail', { id: record.id })}
      />
    );
  }

  const { textField, timeField } = AGENDA_FIELDS_BY_ENTITY[entity];
  return (
    <ListRow
      {...rowProps}
      title={record[textField]}
      subtitle={formatDateTime(record[timeField])}
      onPress={() => navigation.navigate(AGENDA_ENTITIES[entity].routeName, { id: record.id })}
    />
  );
}
