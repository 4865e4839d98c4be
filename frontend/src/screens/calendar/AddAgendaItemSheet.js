import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { AGENDA_ENTITIES } from '../shared/agendaEntities';

/** Asks whether to add an appointment or a reminder on `date`. */
export default function AddAgendaItemSheet({ isVisible, date, onClose }) {
  const { t } = useTranslation('calendar');
  const { formatDay } = useFormatters();
  const navigation = useNavigation();

  const actions = Object.entries(AGENDA_ENTITIES).map(([entity, { icon, tone, routeName }]) => ({
    icon,
    tone,
    label: t(`${entity}.name`),
    subtitle: t(`${entity}.description`),
    onPress: () => navigation.navigate(routeName, { draft: { date } }),
  }));

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('add')}
      subtitle={formatDay(date)}
      actions={actions}
      onClose={onClose}
    />
  );
}
