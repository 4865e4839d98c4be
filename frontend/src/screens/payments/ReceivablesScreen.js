import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components';
import { getReceivables } from '../../domain/balances';
import { useRecords } from '../../hooks/useRecords';
import HeaderAmount from '../shared/HeaderAmount';
import SyncedList from '../shared/SyncedList';
import DebtorCard from './DebtorCard';

export default function ReceivablesScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const { totalAmount, debtors } = getReceivables(useRecords());
  const addAction = {
    icon: 'add',
    label: t('receivables.add'),
    onPress: () => navigation.navigate('PaymentForm'),
  };

  return (
    <Screen>
      <ScreenHeader title={t('receivables.title')} onBack={navigation.goBack} actions={[addAction]}>
        {debtors.length > 0 && (
          <HeaderAmount
            amount={totalAmount}
            caption={t('receivables.debtorCount', { count: debtors.length })}
          />
        )}
      </ScreenHeader>
      <SyncedList
        hasCardGap
        data={debtors}
        keyExtractor={(debtor) => debtor.contact.id}
        renderItem={({ item: debtor }) => <DebtorCard {...debtor} />}
        skeleton={<ListSkeleton variant="cards" />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="teal"
            title={t('receivables.emptyTitle')}
            message={t('receivables.emptyMessage')}
            action={{
              icon: 'add',
              label: t('sales:form.newTitle'),
              onPress: () => navigation.navigate('SaleForm'),
            }}
          />
        }
      />
    </Screen>
  );
}
