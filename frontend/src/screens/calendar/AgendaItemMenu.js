import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { OPEN_STATUS_BY_ENTITY } from '../../domain/agendaEdits';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useChangeStatus } from './useChangeStatus';

/** The actions on a saved appointment or reminder. */
export default function AgendaItemMenu({ isVisible, entity, record, onClose, onDeleted }) {
  const { t } = useTranslation('calendar');
  const changeStatus = useChangeStatus();
  const deleteRecord = useConfirmedDelete();
  const openStatus = OPEN_STATUS_BY_ENTITY[entity];
  const isOpen = record.status === openStatus;

  function buildStatusAction(status, icon, label) {
    return { icon, label, onPress: () => changeStatus(entity, record, status) };
  }

  async function handleDelete() {
    const isDeleted = await deleteRecord({
      entity,
      id: record.id,
      title: t(`${entity}.deleteTitle`),
      message: t('deleteMessage'),
      deletedMessage: t(`${entity}.deleted`),
    });
    if (isDeleted) {
      onDeleted();
    }
  }

  const actions = [
    isOpen && buildStatusAction('done', 'checkmark-circle-outline', t('markDone')),
    isOpen &&
      entity === 'appointment' &&
      buildStatusAction('cancelled', 'close-circle-outline', t('cancelAppointment')),
    !isOpen && buildStatusAction(openStatus, 'refresh-outline', t('reopen')),
    { icon: 'trash-outline', label: t('common:delete'), isDestructive: true, onPress: handleDelete },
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
