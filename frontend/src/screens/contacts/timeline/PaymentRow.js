import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export default function PaymentRow({ record: payment }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="cash-outline" tone="teal" />}
      title={t('timeline.payment')}
      subtitle={formatShortDate(payment.date)}
      trailing={
        <AppText variant="cardTitle" color="success">
          {formatCurrency(payment.amount)}
        </AppText>
      }
      onPress={() => navigation.navigate('PaymentForm', { id: payment.id })}
    />
  );
}
