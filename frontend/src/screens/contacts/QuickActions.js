import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionTile, TileRow } from '../../components';
import { spacing } from '../../constants/theme';
import { AGENDA_ENTITIES } from '../shared/agendaEntities';

const { appointment, reminder } = AGENDA_ENTITIES;

/** Opens the forms that add to the timeline of `contact`. */
export default function QuickActions({ contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const openForm = (routeName) => navigation.navigate(routeName, { draft: { contactId: contact.id } });

  return (
    <TileRow style={styles.row}>
      <ActionTile icon="bag-add-outline" label={t('actions.newSale')} onPress={() => openForm('SaleForm')} />
      <ActionTile
        icon="reader-outline"
        tone="amber"
        label={t('actions.logInteraction')}
        onPress={() => openForm('InteractionForm')}
      />
      <ActionTile
        icon={appointment.icon}
        tone={appointment.tone}
        label={t('actions.schedule')}
        onPress={() => openForm(appointment.routeName)}
      />
      <ActionTile
        icon={reminder.icon}
        tone={reminder.tone}
        label={t('actions.remind')}
        onPress={() => openForm(reminder.routeName)}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.xs },
});
