import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow } from '../../components';
import { listTopClients, listTopProducts } from '../../domain/dashboard';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import ProductTile from '../shared/ProductTile';
import { usePointsText } from '../shared/usePointsText';
import DashboardSection from './DashboardSection';

/** The products and the clients with the highest sales in `month`. */
export default function TopSales({ month }) {
  const { t } = useTranslation('dashboard');
  const { formatCurrency, formatMonthName } = useFormatters();
  const describePoints = usePointsText();
  const navigation = useNavigation();
  const records = useRecords();
  const topClients = listTopClients(records, month);

  if (topClients.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('sales:list.emptyTitle', { month: formatMonthName(month) })}
        message={t('noSalesMessage')}
        action={{
          icon: 'add',
          label: t('sales:form.newTitle'),
          onPress: () => navigation.navigate('SaleForm'),
        }}
      />
    );
  }
  return (
    <>
      <DashboardSection title={t('topProducts')}>
        {listTopProducts(records, month).map(({ product, unitCount, points, amount }) => (
          <ListRow
            key={product.id}
            leading={<ProductTile product={product} />}
            title={product.name}
            subtitle={joinDetails([t('inventory:unitCount', { count: unitCount }), describePoints(points)])}
            trailing={formatCurrency(amount)}
            onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
          />
        ))}
      </DashboardSection>
      <DashboardSection title={t('topClients')}>
        {topClients.map(({ contactId, contact, saleCount, points, amount }) => (
          <ListRow
            key={contactId}
            leading={<ContactAvatar contact={contact} />}
            title={contact?.name ?? t('common:deletedContact')}
            subtitle={joinDetails([t('sales:list.saleCount', { count: saleCount }), describePoints(points)])}
            trailing={formatCurrency(amount)}
            onPress={contact && (() => navigation.navigate('ContactDetail', { id: contactId }))}
          />
        ))}
      </DashboardSection>
    </>
  );
}
