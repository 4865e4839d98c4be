import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLotTexts } from './useLotTexts';
import { useStockActions } from './useStockActions';

/** @param {import('../../domain/stock').LotStatus} props.lotStatus */
export default function LotMenu({ isVisible, lotStatus, onClose }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const deleteRecord = useConfirmedDelete();
  const { describeExpiry, describeReceipt } = useLotTexts();
  const { buildCountAction, buildRemovalAction, buildWriteOffAction } = useStockActions();
  const { lot, remainingCount, isExpired, isDeletable } = lotStatus;

  function handleDelete() {
    return deleteRecord({
      entity: 'stockLot',
      id: lot.id,
      title: t('lot.deleteTitle'),
      message: t('lot.deleteMessage'),
      deletedMessage: t('lot.deleted'),
    });
  }

  const removalAction = isExpired
    ? { ...buildWriteOffAction(lotStatus), subtitle: t('removal.writeOffHint') }
    : { ...buildRemovalAction(lotStatus), subtitle: t('removal.hint') };
  const actions = [
    { ...buildCountAction(lotStatus), subtitle: t('count.hint') },
    ...(remainingCount > 0 ? [removalAction] : []),
    {
      icon: 'create-outline',
      label: t('lot.edit'),
      onPress: () => navigation.navigate('LotForm', { id: lot.id }),
    },
    {
      icon: 'trash-outline',
      label: t('lot.delete'),
      subtitle: isDeletable ? undefined : t('lot.notDeletable'),
      isDestructive: true,
      isDisabled: !isDeletable,
      onPress: handleDelete,
    },
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={describeExpiry(lotStatus)}
      subtitle={describeReceipt(lotStatus)}
      actions={actions}
      onClose={onClose}
    />
  );
}
