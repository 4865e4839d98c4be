import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components';
import { hasAppliedPayments } from '../../domain/balances';
import { getRecord } from '../../domain/records';
import { computeTotals } from '../../domain/saleTotals';
import { hasLaterCount } from '../../domain/stock';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import HeaderAmount from '../shared/HeaderAmount';

function getDeleteMessageKey(records, sale) {
  if (!sale.deductsStock) {
    return 'detail.deleteMessage';
  }
  return hasLaterCount(records, sale) ? 'detail.deleteMessageAfterCount' : 'detail.deleteMessageWithStock';
}

/** The header of Sale detail: the total above `children`, Edit and Delete. */
export default function SaleHeader({ sale, children }) {
  const { t } = useTranslation('sales');
  const { formatFullDate } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const deleteRecord = useConfirmedDelete();
  const { amount } = computeTotals(sale.lines);
  // During a long first sync, a sale can arrive on an earlier page than its products.
  const hasProducts = sale.lines.every((line) => getRecord(records, 'product', line.productId));

  async function handleDelete() {
    const message = t(getDeleteMessageKey(records, sale));
    const isDeleted = await deleteRecord({
      entity: 'sale',
      id: sale.id,
      title: t('detail.deleteTitle'),
      message: hasAppliedPayments(records, sale) ? `${message} ${t('detail.deletePaymentsNote')}` : message,
      deletedMessage: t('detail.deleted'),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  const actions = [
    {
      icon: 'create-outline',
      label: t('form.editTitle'),
      isDisabled: !hasProducts,
      onPress: () => navigation.navigate('SaleForm', { id: sale.id }),
    },
    { icon: 'trash-outline', label: t('detail.delete'), onPress: handleDelete },
  ];
  return (
    <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} actions={actions}>
      <HeaderAmount amount={amount} caption={formatFullDate(sale.date)} />
      {children}
    </ScreenHeader>
  );
}
