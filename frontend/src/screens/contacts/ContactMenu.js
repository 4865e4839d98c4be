import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { getBalance } from '../../domain/balances';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isPositiveDecimal } from '../../utils/decimal';

/** Snoozes or deletes `contact`. */
export default function ContactMenu({ isVisible, contact, onClose }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency } = useFormatters();
  const navigation = useNavigation();
  const owedAmount = useRecords((records) => getBalance(records, contact.id).owedAmount);
  const deleteRecord = useConfirmedDelete();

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
    { icon: 'trash-outline', label: t('common:delete'), isDestructive: true, onPress: handleDelete },
  ];
  return <ActionSheet isVisible={isVisible} title={contact.name} actions={actions} onClose={onClose} />;
}
