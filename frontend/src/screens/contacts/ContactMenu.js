import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { getBalance } from '../../domain/balances';
import { buildSnoozeEdits, SNOOZE_DURATIONS } from '../../domain/snooze';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { isPositiveDecimal } from '../../utils/decimal';
import { useContactActions } from '../shared/useContactActions';

/** Snoozes or deletes `contact`. */
export default function ContactMenu({ isVisible, contact, onClose }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const owedAmount = useRecords((records) => getBalance(records, contact.id).owedAmount);
  const { snoozeContact } = useContactActions();
  const deleteRecord = useConfirmedDelete();

  function buildSnoozeAction(duration) {
    const { snoozedUntil } = buildSnoozeEdits(contact, duration, today);
    return {
      icon: 'alarm-outline',
      label: t(`snooze.${duration}`),
      subtitle: t('snooze.hiddenUntil', { date: formatShortDate(snoozedUntil) }),
      onPress: () => snoozeContact(contact, duration),
    };
  }

  async function handleDelete() {
    const isDeleted = await deleteRecord({
      entity: 'contact',
      id: contact.id,
      title: t('deletion.title', { name: contact.name }),
      message: isPositiveDecimal(owedAmount)
        ? t('deletion.messageWithBalance', { amount: formatCurrency(owedAmount) })
        : t('deletion.message'),
      deletedMessage: t('deletion.deleted'),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  const actions = [
    ...SNOOZE_DURATIONS.map(buildSnoozeAction),
    { icon: 'trash-outline', label: t('common:delete'), isDestructive: true, onPress: handleDelete },
  ];
  return <ActionSheet isVisible={isVisible} title={contact.name} actions={actions} onClose={onClose} />;
}
