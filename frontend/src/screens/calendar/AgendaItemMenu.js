import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { OPEN_STATUS_BY_ENTITY } from '../../domain/agendaEdits';
import { useRecord } from '../../hooks/useRecord';
import { useDeleteActions } from '../shared/useDeleteActions';
import { useChangeStatus } from './useChangeStatus';

/** The actions on the saved appointment or reminder of `form`. */
export default function AgendaItemMenu({ isVisible, entity, form, onClose }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const changeStatus = useChangeStatus();
  const [deleteAction] = useDeleteActions(form, { entity, keyPrefix: `calendar:${entity}` });
  const { record } = form;
  const contact = useRecord('contact', record.contactId);
  const openStatus = OPEN_STATUS_BY_ENTITY[entity];
  const isOpen = record.status === openStatus;
  const isCancellable = isOpen && entity === 'appointment';

  async function handleStatusChange(status) {
    const isSaved = await changeStatus(entity, record, status);
    if (isSaved && status !== openStatus && !form.formState.isDirty) {
      form.closeScreen();
    }
  }

  function buildStatusAction(status, icon, label) {
    return { icon, label, onPress: () => handleStatusChange(status) };
  }

  const actions = [
    isOpen && buildStatusAction('done', 'checkmark-circle-outline', t(`${entity}.markDone`)),
    !isOpen && buildStatusAction(openStatus, 'refresh-outline', t('reopen')),
    contact && {
      icon: 'person-outline',
      tone: 'blue',
      label: t('openContact'),
      onPress: () => navigation.navigate('ContactDetail', { id: contact.id }),
    },
    isCancellable && {
      ...buildStatusAction('cancelled', 'close-circle-outline', t('cancelAppointment')),
      tone: 'amber',
    },
    { ...deleteAction, isDestructive: true },
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t(`${entity}.name`)}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
